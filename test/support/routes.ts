import { createApp } from '@glosa/server/app';

function listRouterRoutes({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (handle.stack) return listRouterRoutes(handle);
    return Object.keys(route?.methods ?? {}).flatMap((method) =>
      [route.path].flat().map((path) => `${method.toUpperCase()} ${path}`),
    );
  });
}

/** Returns every route that the API registers, as "METHOD /path/:parameter". */
export const listRoutes = (context) => listRouterRoutes(createApp(context).router);
