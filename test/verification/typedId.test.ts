import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { pressButton, renderApp } from '@/test/support/renderApp';

import { findHeading, getIdField, renderAppAndScan } from './steps';

const server = setUpApiServer();

// On iOS, the selected Verify tab is a button too.
async function pressVerifyButton() {
  await userEvent.press(screen.getByRole('button', { name: 'Verify', selected: false }));
}

async function submitId(text: string) {
  await userEvent.type(getIdField(), text);
  await pressVerifyButton();
}

it.each(['au 7k4m q9tx', '7K4MQ9TX', 'AU–7K4M—Q9TX'])('verifies %s', async (text) => {
  server.addAuthorization({ public_id: 'AU-7K4M-Q9TX' });
  await renderApp(server);

  await submitId(text);

  expect(await findHeading('Active')).toBeOnTheScreen();
});

it("submits with the keyboard's return key", async () => {
  await renderApp(server);

  await userEvent.type(getIdField(), server.addAuthorization().public_id, { submitEditing: true });

  expect(await findHeading('Active')).toBeOnTheScreen();
});

it('works while camera access is denied', async () => {
  await renderApp(server, { device: createFakeDevice({ cameraPermission: 'denied' }) });

  await submitId(server.addAuthorization().public_id);

  expect(await findHeading('Active')).toBeOnTheScreen();
});

it('closes the keyboard when the viewfinder is tapped', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp(server);

  fireEvent(await findHeading('Check who’s there'), 'touchEnd');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('upper-cases and groups the text while typing', async () => {
  await renderApp(server);

  await userEvent.type(getIdField(), 'au7k4mq');

  expect(getIdField()).toHaveDisplayValue('AU-7K4M-Q');
});

it.each(['0', 'o', '1', 'I'])('says at once that IDs never contain %s', async (character) => {
  await renderApp(server);

  await userEvent.type(getIdField(), `AU7${character}`);

  expect(screen.getByRole('alert')).toHaveTextContent(/IDs never contain 0, O, 1 or I/);
});

it('shows no error for an unfinished ID while typing', async () => {
  await renderApp(server);

  await userEvent.type(getIdField(), 'AU7K');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it.each(['AU7K', 'au-7k4m-q9', 'au7k4mq9'])('reports %s as too short on submit', async (text) => {
  await renderApp(server);

  await submitId(text);

  expect(screen.getByRole('alert')).toHaveTextContent(/Too short/);
});

it('puts an unknown ID in the field on Edit ID', async () => {
  await renderAppAndScan(server, 'AU-ZZZZ-ZZZZ');

  await pressButton('Edit ID');

  expect(getIdField()).toHaveDisplayValue('AU-ZZZZ-ZZZZ');
});

it.each([
  ['Edit ID', true],
  ['Verify another', false],
])('returns from %s with autoFocus set to %s', async (buttonName, expected) => {
  await renderAppAndScan(server, 'AU-ZZZZ-ZZZZ');

  await pressButton(buttonName);

  expect(getIdField()).toHaveProp('autoFocus', expected);
});

it('keeps an unknown ID as it was typed on Edit ID', async () => {
  await renderApp(server);
  await submitId('ZZZZ-ZZZZ');

  await pressButton('Edit ID');

  expect(getIdField()).toHaveDisplayValue('ZZZZ-ZZZZ');
});

it('says that characters may be missing when a pasted AU and six more match nothing', async () => {
  await renderApp(server);
  await userEvent.paste(getIdField(), 'AU7K4MQ9');

  await pressVerifyButton();

  expect(await screen.findByText(/Two characters may be missing/)).toBeOnTheScreen();
});

it.each(['AU-7M-Q9TX', 'AU-7X5MQ9TX', 'AU-7kX5M-Q9TX'])(
  'keeps %s unchanged after an edit inside the ID',
  async (editedText) => {
    await renderApp(server);
    fireEvent.changeText(getIdField(), 'AU-7X5M-Q9TX');

    fireEvent.changeText(getIdField(), editedText);

    expect(getIdField()).toHaveDisplayValue(editedText);
  },
);

it('regroups an edited ID when the field loses focus', async () => {
  await renderApp(server);
  fireEvent.changeText(getIdField(), 'AU-74MQ-9TX');
  fireEvent.changeText(getIdField(), 'AU-7k4MQ-9TX');

  fireEvent(getIdField(), 'blur');

  expect(getIdField()).toHaveDisplayValue('AU-7K4M-Q9TX');
});

it('keeps the text when a failed check is closed', async () => {
  server.isReachable = false;
  await renderApp(server);
  await submitId('AU-7K4M-Q9TX');
  await findHeading('Verification needs a connection');

  await pressButton('Close');

  expect(getIdField()).toHaveDisplayValue('AU-7K4M-Q9TX');
});

it('clears the field on every Verify another', async () => {
  await renderApp(server);

  for (const { public_id } of [server.addAuthorization(), server.addAuthorization()]) {
    await submitId(public_id);
    await pressButton('Verify another');

    expect(getIdField()).toHaveDisplayValue('');
  }
});
