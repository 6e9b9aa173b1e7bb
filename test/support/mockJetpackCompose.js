// The router imports these Android views for header toolbars, which the app does not use. The
// preset would spend 2 s of each test file looking for their native mocks.
export {};
