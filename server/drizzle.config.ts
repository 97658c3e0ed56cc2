// After changing the schema, run `npx drizzle-kit generate --name WHAT` in this folder.
export default { dialect: 'postgresql', schema: './src/db/schema.ts', out: './migrations' };
