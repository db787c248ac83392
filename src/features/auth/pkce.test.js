import { createCodeChallenge, createCodeVerifier } from './pkce';

test('the challenge matches the example of RFC 7636', () => {
  expect(
    createCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk'),
  ).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

test('each verifier is new', () => {
  expect(createCodeVerifier()).not.toBe(createCodeVerifier());
});
