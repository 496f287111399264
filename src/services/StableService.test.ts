import { DuplicateNameError } from '@/domain/errors';

import { createTestServices } from '../../test/createTestServices';
import { readDatabaseBytes } from '../../test/readDatabaseBytes';

test('rejects a name that differs from an existing one only in case and spacing', async () => {
  const { stable } = createTestServices();
  await stable.addItem('horse', { name: 'Black Beauty' });

  await expect(stable.addItem('horse', { name: ' black  BEAUTY' })).rejects.toThrow(DuplicateNameError);
});

test('accepts the same name in another list', async () => {
  const { stable } = createTestServices();
  await stable.addItem('horse', { name: 'Polo' });

  await stable.addItem('discipline', { name: 'Polo' });

  expect((await stable.getStable()).disciplines).toMatchObject([{ name: 'Polo' }]);
});

test('accepts a change of letter case in the name of an item', async () => {
  const { stable } = createTestServices();
  const id = await stable.addItem('horse', { name: 'biscuit' });

  await stable.saveItem('horse', id, { name: 'Biscuit', breed: '', coatColor: '', notes: '' });

  expect((await stable.getStable()).horses).toMatchObject([{ id, name: 'Biscuit' }]);
});

test.each([
  ['horse', 40],
  ['instructor', 40],
  ['discipline', 30],
] as const)('limits the name of a %s to %i characters', async (kind, maxLength) => {
  const { stable } = createTestServices();
  await stable.addItem(kind, { name: 'a'.repeat(maxLength) });

  await expect(stable.addItem(kind, { name: 'a'.repeat(maxLength + 1) })).rejects.toThrow(
    `up to ${maxLength}`,
  );
});

test('stores SQL syntax in a name as text', async () => {
  const { stable } = createTestServices();

  await stable.addItem('horse', { name: "'); DROP TABLE horses; --" });

  expect((await stable.getStable()).horses).toMatchObject([{ name: "'); DROP TABLE horses; --" }]);
});

test('sorts accented names alphabetically', async () => {
  const { stable } = createTestServices();
  for (const name of ['Zorro', 'Éclair', 'biscuit']) await stable.addItem('horse', { name });

  const { horses } = await stable.getStable();

  expect(horses.map((horse) => horse.name)).toEqual(['biscuit', 'Éclair', 'Zorro']);
});

test('erases the name and notes of a deleted item from the database files', async () => {
  const { stable, sqliteDriver } = createTestServices();
  const id = await stable.addItem('horse', { name: 'Biscuit', notes: 'Spooks at tractors' });

  await stable.deleteItem('horse', id);

  expect(readDatabaseBytes(sqliteDriver.databasePath).toString('latin1')).not.toMatch(/biscuit|tractors/i);
});
