/** Stack.Screen props: `{ name, component, options, getId }`. */
export const askRoutes = [];
