import { useTestServer } from './support/test-server.js';

const server = useTestServer();

let subscriber;
beforeAll(async () => {
  subscriber = await server.createSubscriber();
});

const lookUpNumber = (msisdn) => subscriber.get('/operators/lookup', { msisdn });

test.each([
  ['09650123456', 'Seinpan'],
  ['092031457', 'MPT'],
  ['095130457', 'MPT'],
  ['098630457', 'MPT'],
  ['0941230457', 'MPT'],
  ['0943120457', 'MPT'],
  ['0991230457', 'MPT'],
  ['09251230457', 'MPT'],
  ['09261230457', 'MPT'],
  ['09401230457', 'MPT'],
  ['09421230457', 'MPT'],
  ['09441230457', 'MPT'],
  ['09451230457', 'MPT'],
  ['09891230457', 'MPT'],
  ['09740123457', 'ATOM'],
  ['09751230457', 'ATOM'],
  ['09761230457', 'ATOM'],
  ['09771230457', 'ATOM'],
  ['09781230457', 'ATOM'],
  ['09941230457', 'Ooredoo'],
  ['09951230457', 'Ooredoo'],
  ['09961230457', 'Ooredoo'],
  ['09971230457', 'Ooredoo'],
  ['09981230457', 'Ooredoo'],
  ['09661230457', 'Mytel'],
  ['09671230457', 'Mytel'],
  ['09681230457', 'Mytel'],
  ['09691230457', 'Mytel'],
  ['0931230457', 'MEC'],
  ['09340123457', 'MEC'],
])('%s belongs to %s', async (nationalNumber, operator) => {
  const response = await lookUpNumber(nationalNumber);

  expect(response.body).toEqual({ msisdn: nationalNumber.replace('0', '+95'), operator });
});

test.each([
  ['National format', '09791230456'],
  ['E.164', '+959791230456'],
  ['Country code without plus', '959791230456'],
  ['Trunk prefix omitted', '9791230456'],
  ['Trunk prefix kept after country code', '+9509791230456'],
  ['Doubled country code', '+95959791230456'],
  ['Spaces and trailing newline', ' 09 791 230 456\n'],
  ['Hyphens', '09-791-230-456'],
  ['Dots', '09.791.230.456'],
  ['Myanmar digits', '၀၉၇၉၁၂၃၀၄၅၆'],
  ['Letter wa U+101D typed for zero U+1040', 'ဝ၉၇၉၁၂၃ဝ၄၅၆'],
  ['Mixed ASCII and Myanmar digits', '09791230၄၅၆'],
  ['Invisible characters', '\u202a09791230456\u200b\u202c'],
])('%s: %j is +959791230456', async (description, input) => {
  const response = await lookUpNumber(input);

  expect(response.body.msisdn).toBe('+959791230456');
});

test.each([
  ['Empty', ''],
  ['Prefix only', '09'],
  ['ATOM number missing one digit', '0979123045'],
  ['One digit too many', '097912304567'],
  ['Unallocated 0912', '09121230457'],
  ['Yangon fixed line', '012345678'],
  ['Thai number', '+66812345678'],
  ['USSD code', '*124#'],
  ['Short code', '979'],
  ['Trailing letters', '09791230456abc'],
])('%s: %j is refused', async (description, input) => {
  const response = await lookUpNumber(input);

  expect([response.status, response.body.code]).toEqual([400, 'MSISDN_INVALID']);
});
