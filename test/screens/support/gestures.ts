import {atRest} from './conditions';

/** A finger, with the same three moves as Playwright's mouse. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let point;
  let isDown = false;
  return {
    move(x, y) {
      point = {x, y};
      return isDown && send('touchMove', [point]);
    },
    down() {
      isDown = true;
      return send('touchStart', [point]);
    },
    up: () => send('touchEnd', []),
  };
}

/** Lifts a row, and carries it until it has passed the target. */
export async function hold(row, target, pointer = row.page().mouse) {
  const page = row.page();
  await row.waitFor();
  await page.evaluate(atRest);
  const from = await row.boundingBox();
  const to = await target.boundingBox();
  const distance =
    to.y < from.y ? to.y - from.y : to.y + to.height - (from.y + from.height);
  const x = from.x + from.width / 2;
  const y = from.y + from.height / 2;
  await pointer.move(x, y);
  await pointer.down();
  await page.waitForTimeout(800);
  const steps = Math.ceil(Math.abs(distance) / 8);
  for (let step = 1; step <= steps; step++) {
    await pointer.move(x, y + (distance * step) / steps);
    await page.waitForTimeout(20);
  }
  await page.evaluate(atRest);
}

export async function drag(row, target, pointer = row.page().mouse) {
  await hold(row, target, pointer);
  await pointer.up();
}

/** Turns the open calendar forward by `months`, and taps the day. */
export async function pickDate({modal, page}, date, months = 0) {
  const [year, month, day] = date.split('-').map(Number);
  for (let turn = 0; turn < months; turn++) {
    await modal.press('Next');
  }
  await page
    .getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`)
    .click();
}

/** Types into the open time picker. */
export async function typeTime({modal}, time) {
  await modal.press('Type the time');
  for (const [index, part] of time.split(':').entries()) {
    await modal.get('textbox').nth(index).fill(part);
  }
}
