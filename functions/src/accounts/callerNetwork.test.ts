import fc from 'fast-check';
import { callerNetwork } from './callerNetwork';

function networkOf(forwardedFor: string) {
  return callerNetwork({ 'x-forwarded-for': forwardedFor });
}

test('nothing that a client puts in the header changes whom it is counted as', () => {
  const address = fc.oneof(fc.ipV4(), fc.ipV6());
  fc.assert(
    fc.property(fc.string(), address, (claimed, real) => {
      expect(networkOf(`${claimed}, ${real}`)).toBe(networkOf(real));
    }),
    { seed: 7 },
  );
});

test('an IPv4 address is counted by itself', () => {
  expect(networkOf('192.0.2.7')).toBe('192.0.2.7');
});

test.each(['2001:db8::1', '2001:db8::5:6:7:8', '2001:db8:0:0:1::'])(
  '%s is counted with the rest of its /64',
  (address) => {
    expect(networkOf(address)).toBe('2001:db8:0:0');
  },
);
