// Sockets that never connect by themselves. Tests set `connected` and call `hear` for the server's part.
const sockets = [];

function io(url, options) {
  const listeners = new Map();
  const socket = {
    options,
    connected: false,
    active: true,
    on: (event, listener) => listeners.set(event, listener) && socket,
    onAny: (listener) => socket.on('any', listener),
    off: () => socket,
    connect: jest.fn(),
    disconnect: jest.fn(),
    hear: (event) => (listeners.get(event) ?? listeners.get('any'))(),
  };
  sockets.push(socket);
  return socket;
}

module.exports = { io, sockets };
