import { match } from 'path-to-regexp';

/** Returns the first of `routes` that matches, with its path parameters. */
export function matchRoute(routes, method, path) {
  for (const route of routes) {
    const result = route.method === method && match(route.path)(path);
    if (result) {
      return { route, pathParams: result.params };
    }
  }
  throw new Error(`No route matches ${method.toUpperCase()} ${path}.`);
}
