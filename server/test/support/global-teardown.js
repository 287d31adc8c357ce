import { dropDatabase } from '../../dev/databases.js';

export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
