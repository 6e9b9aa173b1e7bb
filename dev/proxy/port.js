// The dev app imports this file, so it must not import Node modules.
export const DEV_PROXY_PORT = 8787;
