// A phone draws a list's next rows at once. react-native-web waits for idle
// time if it finds this function as it loads, and a wheel that turns leaves none.
Reflect.deleteProperty(window, 'requestIdleCallback');
