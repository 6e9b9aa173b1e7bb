/**
 * Returns a `reminders` service that shows no notification. `calls` records each call as
 * `[methodName, ...arguments]`, and `scheduledTime` is the current daily time, or null.
 * `permission` is "granted" or "denied"; `setPermission` changes it, as system settings would.
 */
export function createFakeReminders({ permission = 'granted' } = {}) {
  let currentPermission = permission;

  return {
    calls: [],
    scheduledTime: null,

    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },

    async requestPermission() {
      this.calls.push(['requestPermission']);
      return currentPermission === 'granted';
    },

    async hasPermission() {
      this.calls.push(['hasPermission']);
      return currentPermission === 'granted';
    },

    async schedule(time) {
      this.calls.push(['schedule', time]);
      this.scheduledTime = time;
    },

    async cancel() {
      this.calls.push(['cancel']);
      this.scheduledTime = null;
    },
  };
}
