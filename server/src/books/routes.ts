import type { IRouter } from 'express';

import type { ApiContext } from '../context';

export function bookRoutes(_router: IRouter, _context: ApiContext): void {}
