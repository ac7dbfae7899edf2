/** AsyncStorage with a capacity, and a switch that makes reads fail. */
export const device = {
  items: new Map(),
  capacity: Infinity,
  isLocked: false,
  size: (items = device.items) => [...items.values()].reduce((sum, text) => sum + text.length, 0),
  reset: (items = {}) =>
    Object.assign(device, { items: new Map(Object.entries(items)), capacity: Infinity, isLocked: false }),

  getAllKeys: async () => [...device.items.keys()],
  async multiGet(keys) {
    if (device.isLocked) throw new Error('locked');
    return keys.map((key) => [key, device.items.get(key) ?? null]);
  },
  async multiSet(entries) {
    const items = new Map([...device.items, ...entries]);
    if (device.size(items) > device.capacity) throw new Error('full');
    device.items = items;
  },
  multiRemove: async (keys) => keys.forEach((key) => device.items.delete(key)),
  getItem: async (key) => (await device.multiGet([key]))[0][1],
  setItem: (key, text) => device.multiSet([[key, text]]),
  removeItem: (key) => device.multiRemove([key]),
};
