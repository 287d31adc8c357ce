export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/modules/*/*.schema.js',
  out: './drizzle',
};
