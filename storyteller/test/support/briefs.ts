export const child = (name, gender = 'girl', age = 5, description = '') => ({
  name,
  gender,
  age,
  description,
});

export const briefFor = (changes = {}) => ({
  language: 'en',
  children: [child('Maryam')],
  values: [{ id: 'patience', label: 'Patience' }],
  ...changes,
});

export async function collect(items) {
  const all = [];
  for await (const item of items) all.push(item);
  return all;
}
