import { catalogBookSchema, catalogSchema } from '@glosa/core/catalog';
import { z } from 'zod';

/** The server has already applied a book's countries, so the phone neither checks nor keeps them. */
const listedBookSchema = catalogBookSchema.omit({ countries: true });
export type ListedBook = z.infer<typeof listedBookSchema>;

export const listingSchema = catalogSchema.extend({ books: z.array(listedBookSchema) });
export type Listing = z.infer<typeof listingSchema>;
