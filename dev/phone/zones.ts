const formats = new Map<string, Intl.DateTimeFormat>();

/** How far `zone` is ahead of UTC at `instant`, in milliseconds. */
export function offsetIn(zone: string, instant: number): number {
  let format = formats.get(zone);
  if (!format) {
    format = new Intl.DateTimeFormat('en', {
      timeZone: zone,
      timeZoneName: 'longOffset',
    });
    formats.set(zone, format);
  }
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
  return (
    (sign === '-' ? -60_000 : 60_000) * (60 * Number(hours) + Number(minutes))
  );
}
