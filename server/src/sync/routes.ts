import type { IRouter } from 'express';

import type { ApiContext } from '../context';

export function syncRoutes(_router: IRouter, _context: ApiContext): void {}
