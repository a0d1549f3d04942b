import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import axe from 'axe-core';
import { needs } from '../dev/programs.ts';
import { worldForSuite } from './support.ts';
import { doubleText, tour } from './tour.ts';

async function faultsOn(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { document, innerWidth } = globalThis;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(each => each.effect.getTiming().iterations === 1)
        .map(each => each.finished),
    );
    const { violations } = await globalThis.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    });
    const shown = selector =>
      [...document.querySelectorAll(selector)]
        .filter(element => element.checkVisibility())
        .map(element => ({
          name: element.ariaLabel ?? element.innerText,
          box: element.getBoundingClientRect(),
        }));
    return [
      ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      ...shown('[role=button], [role=checkbox], textarea')
        .filter(({ box }) => Math.min(box.width, box.height) < 43.9)
        .map(({ name }) => `under 44 points: ${name}`),
      ...shown('[dir=auto], [role=button]')
        .filter(({ box }) => box.right > innerWidth + 0.5 || box.left < -0.5)
        .map(({ name }) => `off the screen: ${name}`),
    ];
  });
}

describe('every screen passes axe, has targets of 44 points and fits', needs('chromium'), () => {
  const world = worldForSuite();
  const variants = {
    'light, 390 points wide': {},
    'dark, 320 points wide, with double-size text, the longest names and 50 members': {
      colorScheme: 'dark',
      viewport: { width: 320, height: 640 },
      crowded: true,
    },
  };
  for (const [name, options] of Object.entries(variants)) {
    test(name, async () => {
      const faults = [];
      await tour(world, options, async (screen, page) => {
        if (options.crowded) await doubleText(page);
        faults.push(...(await faultsOn(page)).map(fault => `${screen}: ${fault}`));
      });
      assert.deepEqual(faults, []);
    });
  }
});
