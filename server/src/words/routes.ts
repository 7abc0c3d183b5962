import type { IRouter } from 'express';

import type { ApiContext } from '../context';

export function wordRoutes(_router: IRouter, _context: ApiContext): void {}
