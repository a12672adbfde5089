export default () => globalThis.server.kill();
