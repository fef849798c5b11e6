import { buildExportFileName } from './exportFileName';

const DATES = ['2027-01-10', '2027-01-17'];

it.each([
  [['Miso', 'Pépito'], 'Miso-Pépito_2027-01-10_2027-01-17.pdf'],
  [['../AC/DC\\ 🐶', '<Rex>? ❤️'], 'AC-DC-Rex_2027-01-10_2027-01-17.pdf'],
  [['🐶'], '2027-01-10_2027-01-17.pdf'],
])('names the file of %j', (petNames, expected) => {
  expect(buildExportFileName(petNames, DATES, 'pdf')).toBe(expected);
});

it('writes the date of a one-day stay once', () => {
  expect(buildExportFileName(['Miso'], ['2027-01-10', '2027-01-10'], 'pdf')).toBe(
    'Miso_2027-01-10.pdf'
  );
});

it('stays within 255 bytes for the longest names', () => {
  const fileName = buildExportFileName(Array(12).fill('𠮷'.repeat(40)), DATES, 'pdf');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
