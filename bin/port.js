/** Fixed, because a browser keeps a separate diary for each address. */
const PORT = 8473;

function portFault(port, fault) {
  return fault.code === 'EADDRINUSE'
    ? `Port ${port} is taken. Spendroll may be running already at http://localhost:${port}; otherwise stop what uses the port. A browser keeps the diary per address, so another port would show an empty one.`
    : `Cannot listen on port ${port}: ${fault.message}`;
}

module.exports = { PORT, portFault };
