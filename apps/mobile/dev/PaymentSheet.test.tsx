import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PaymentSheet } from './PaymentSheet';

test.each([
  ['Pay', 'pay'],
  ['Fail', 'fail'],
  ['Cancel', 'cancel'],
])('the %s button finishes the checkout with "%s"', async (label, expectedOutcome) => {
  const finish = jest.fn();
  render(<PaymentSheet checkout={{ packId: 'credits-30', finish }} />);

  await userEvent.press(screen.getByRole('button', { name: label }));

  await waitFor(() => expect(finish).toHaveBeenCalledWith(expectedOutcome));
});
