// React's development build captures a stack for every element, and Jest's limit is 100 frames.
// This is V8's default. With fewer, jest-expo cannot find a native module's mock from the stack.
Error.stackTraceLimit = 10;

// React reads this for every component, and the preset's jest.fn would retain each call.
performance.now = Date.now;
