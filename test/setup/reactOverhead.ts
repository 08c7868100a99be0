// React's development build captures a stack for every element. Jest's limit is 100 frames.
Error.stackTraceLimit = 5;

// React reads this for every component, and the preset's jest.fn would retain each call.
performance.now = Date.now;
