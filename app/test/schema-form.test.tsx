import { beforeAll, expect, test } from '@jest/globals';
import { Refusal } from '@stylist/domain/refusals';
import { SeatInput } from '@stylist/domain/salons/schema';
import { render, screen } from '@testing-library/react-native';
import { useSchemaForm } from '../src/core/forms/use-schema-form';
import { i18n } from '../src/core/i18n/i18n';
import { SubmitButton } from '../src/ui/forms/submit-button';
import { TextField } from '../src/ui/forms/text-field';
import { pressButton } from './support/user-actions';

const FORM_ERROR = 'Check what you entered.';

function rejectAsDuplicate() {
  const errors = [{ field: 'label', code: 'duplicate' as const }];
  return Promise.reject(new Refusal('validation_failed', { errors }));
}

function SeatForm({ label, hasField }: { label: string; hasField: boolean }) {
  const form = useSchemaForm({
    schema: SeatInput,
    defaultValues: { label },
    onSubmit: rejectAsDuplicate,
  });
  return (
    <>
      {hasField && <TextField control={form.control} name="label" label="Label" />}
      <SubmitButton form={form} label="Save" />
    </>
  );
}

const ERROR_CASES = [
  { source: 'client', label: '', message: 'This is required' },
  { source: 'server', label: 'A', message: 'This is already in use' },
];

beforeAll(() => i18n.changeLanguage('en'));

test.each(ERROR_CASES)('a $source error appears only on its field', async ({ label, message }) => {
  render(<SeatForm label={label} hasField />);

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(FORM_ERROR)).toBeNull();
});

test.each(ERROR_CASES)('a $source error without a field appears on the form', async ({ label }) => {
  render(<SeatForm label={label} hasField={false} />);

  await pressButton('Save');

  expect(await screen.findByText(FORM_ERROR)).toBeOnTheScreen();
});

test('an error of a field that has been unmounted appears on the form', async () => {
  render(<SeatForm label="" hasField />);
  screen.rerender(<SeatForm label="" hasField={false} />);

  await pressButton('Save');

  expect(await screen.findByText(FORM_ERROR)).toBeOnTheScreen();
});
