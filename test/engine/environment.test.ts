test('the built-ins that Hermes lacks are absent', () => {
  const builtIns = [
    [].toSorted,
    Intl.ListFormat,
    Intl.PluralRules,
    Intl.RelativeTimeFormat,
    Intl.Segmenter,
    Object.groupBy,
    global.TextDecoder,
    global.crypto,
    global.structuredClone,
  ];
  expect(builtIns.filter(Boolean)).toEqual([]);
});

test('the process is in a zone that no test phone is in', () => {
  expect(new Date('2027-01-11T08:00:00Z').getTimezoneOffset()).toBe(570);
});
