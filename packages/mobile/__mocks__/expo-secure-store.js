const secrets = new Map();

module.exports = {
  secrets,
  getItemAsync: async (name) => secrets.get(name) ?? null,
  setItemAsync: async (name, value) => void secrets.set(name, value),
  deleteItemAsync: async (name) => void secrets.delete(name),
};
