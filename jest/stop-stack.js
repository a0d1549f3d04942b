const { once } = require('node:events');

module.exports = async () => {
  if (global.stack.kill()) await once(global.stack, 'exit');
};
