// Expo's dev server calls `Promise.withResolvers`. This file can go once Node 20 is unsupported.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};
