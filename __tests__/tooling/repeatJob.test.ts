import {repeatJob} from '../../dev/stack/repeatJob';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

test('does not start a run while the previous one is pending', async () => {
    const job = jest.fn(() => new Promise(() => {}));

    repeatJob(job, 1000);
    await jest.advanceTimersByTimeAsync(5000);

    expect(job).toHaveBeenCalledTimes(1);
});

test('runs again after a run fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const job = jest.fn().mockRejectedValue(new Error('unavailable'));

    repeatJob(job, 1000);
    await jest.advanceTimersByTimeAsync(1000);

    expect(job).toHaveBeenCalledTimes(2);
});

test('schedules nothing after it is stopped during a run', async () => {
    const job = jest.fn().mockResolvedValue(undefined);

    const stopJob = repeatJob(job, 1000);
    stopJob();
    await jest.advanceTimersByTimeAsync(5000);

    expect(job).toHaveBeenCalledTimes(1);
});
