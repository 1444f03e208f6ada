import { createThrottle } from '@/utils/throttle';

jest.useFakeTimers();

function pushValues(values: number[]) {
  const deliver = jest.fn();
  const throttle = createThrottle<number>(deliver, 100);
  values.forEach(throttle.push);
  return { deliver, throttle };
}

it('delivers the first and the latest value of a burst', () => {
  const { deliver } = pushValues([1, 2, 3]);

  jest.runAllTimers();

  expect(deliver.mock.calls).toEqual([[1], [3]]);
});

it('drops the pending value on cancel', () => {
  const { deliver, throttle } = pushValues([1, 2]);

  throttle.cancel();
  jest.runAllTimers();

  expect(deliver.mock.calls).toEqual([[1]]);
});
