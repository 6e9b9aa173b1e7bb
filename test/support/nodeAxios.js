// The presets resolve axios to its XMLHttpRequest build and provide no XMLHttpRequest. Node's own
// resolver picks the build that can reach the stub proxy.
const { createRequire } = process.getBuiltinModule('node:module');

export const axios = createRequire(__filename)('axios');

// Ignores the HTTP_PROXY variable, so that requests stay on loopback.
axios.defaults.proxy = false;
