// Preloaded into the Expo CLI, whose dev server calls this on every rebuild. Node has it from version 22.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};
