export const up = `
CREATE TABLE books (
  id text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE
);
`;
