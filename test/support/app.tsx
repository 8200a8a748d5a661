import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions, View, type ViewProps } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { headlessPhone, type HeadlessPhone } from '../../dev/fixtures/headlessPhone';
import { PASSWORD } from '../../dev/logins';
import { TypedDatePicker } from '../../dev/standIns/TypedDatePicker';
import { App } from '../../src/App';
import { createWording } from '../../src/ui/text/wording';
import type { CameraProps } from '../../src/ui/views/views';
import { startSession } from './session';

type Element = ReturnType<typeof screen.getByRole>;

configure({ asyncUtilTimeout: 30_000 });

// Data arrives from the emulators in its own time, as on a phone, and not inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export function setTextSize(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// React Native's test phone has its text at double size.
beforeEach(() => setTextSize(1));

function TestCamera(props: CameraProps): ReactNode {
  return <View testID="camera" {...props} />;
}

/** Starts the app on a phone, or starts it again with whatever that phone has stored. */
export function launch(phone: HeadlessPhone = headlessPhone()): HeadlessPhone {
  const { services } = phone;
  if (isRendered()) screen.unmount();
  render(
    <App
      services={services}
      session={startSession(phone)}
      views={{ Camera: TestCamera, DatePicker: TypedDatePicker }}
      wording={createWording(services.phone.language)}
    />,
  );
  return phone;
}

function isRendered(): boolean {
  return !(screen as { isDetached?: boolean }).isDetached;
}

/** Starts the app with a stored session. */
export async function launchAs(
  { email }: { email: string },
  phone = headlessPhone(),
): Promise<HeadlessPhone> {
  await phone.services.accounts.signIn({ email, password: PASSWORD });
  return launch(phone);
}

export function find(name: string | RegExp): Promise<Element> {
  return screen.findByRole(/button|radio|switch/, { name });
}

export function text(content: string | RegExp): Promise<Element> {
  return screen.findByText(content);
}

export function gone(content: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(content)).toHaveLength(0));
}

function isTab({ props }: Element): boolean {
  return (props as ViewProps).accessibilityState?.selected !== undefined;
}

export async function tap(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const control = await find(name);
    // A simulated press takes real time. On a busy machine it becomes a long one, which a tab ignores.
    if (isTab(control)) fireEvent.press(control);
    else await userEvent.press(control);
  }
}

export async function fill(label: string, value: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), value);
}

export async function pickDate(label: string, day: string): Promise<void> {
  await tap(new RegExp(`^${label}:`));
  await fill('Year-month-day', day);
  await tap('Use this date');
}

export async function camera(): Promise<CameraProps> {
  return (await screen.findByTestId('camera')).props as CameraProps;
}

export async function scan(code: string): Promise<void> {
  const { onCode } = await camera();
  act(() => onCode(code));
}

export async function signIn({ email }: { email: string }, password = PASSWORD): Promise<void> {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

/** The native header's back button, or a swipe, on the screen that is on top. */
export async function goBack(): Promise<void> {
  const top = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = top?.props as Record<
    string,
    (event: object) => void
  >;
  const dismiss = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  await act(() => Promise.resolve(dismiss?.({ nativeEvent: { dismissCount: 1 } })));
}
