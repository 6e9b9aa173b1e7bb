import { createWallet } from '../../../../../../test/support/tutorData';
import { applyAdReward, applyDailyGrant, getAdAvailability, spendHints } from '../wallet';

describe('applyDailyGrant', () => {
  it.each([
    { hintBalance: 2, freeHintCount: 2, expectedBalance: 5 },
    { hintBalance: 3, freeHintCount: 0, expectedBalance: 8 },
    { hintBalance: 7, freeHintCount: 4, expectedBalance: 8 },
    { hintBalance: 18, freeHintCount: 0, expectedBalance: 20 },
    { hintBalance: 1, freeHintCount: 5, expectedBalance: 5 },
  ])(
    'turns $hintBalance hints with $freeHintCount free into $expectedBalance',
    ({ expectedBalance, ...counts }) => {
      expect(applyDailyGrant(createWallet(counts), '2027-01-12').hintBalance).toBe(expectedBalance);
    },
  );

  it('keeps every earned hint when the cap applies', () => {
    expect(applyDailyGrant(createWallet({ hintBalance: 18 }), '2027-01-12').freeHintCount).toBe(2);
  });

  it('resets adRewardsToday', () => {
    expect(applyDailyGrant(createWallet({ adRewardsToday: 5 }), '2027-01-12').adRewardsToday).toBe(
      0,
    );
  });

  it('does not add up missed days', () => {
    expect(applyDailyGrant(createWallet(), '2027-02-01').hintBalance).toBe(5);
  });

  it.each(['2027-01-11', '2027-01-10'])(
    'changes nothing on %s after a grant on 2027-01-11',
    (today) => {
      const wallet = createWallet();

      expect(applyDailyGrant(wallet, today)).toBe(wallet);
    },
  );

  it('moves a date more than a day ahead to today, with no grant', () => {
    expect(applyDailyGrant(createWallet({ adRewardsToday: 5 }), '2027-01-09')).toEqual({
      hintBalance: 0,
      freeHintCount: 0,
      dailyGrantDate: '2027-01-09',
      adRewardsToday: 5,
    });
  });
});

describe('spendHints', () => {
  it('spends free hints first', () => {
    const wallet = createWallet({ hintBalance: 5, freeHintCount: 2 });

    expect(spendHints(wallet, 1)).toMatchObject({ hintBalance: 4, freeHintCount: 1 });
  });

  it('spends earned hints once no free hint is left', () => {
    const wallet = createWallet({ hintBalance: 3, freeHintCount: 0 });

    expect(spendHints(wallet, 1)).toMatchObject({ hintBalance: 2, freeHintCount: 0 });
  });
});

describe('applyAdReward', () => {
  it('adds 3 earned hints and counts the ad', () => {
    expect(applyAdReward(createWallet())).toMatchObject({
      hintBalance: 3,
      freeHintCount: 0,
      adRewardsToday: 1,
    });
  });

  it('caps the balance at 20', () => {
    expect(applyAdReward(createWallet({ hintBalance: 19 })).hintBalance).toBe(20);
  });

  it('grants nothing for a sixth ad', () => {
    expect(applyAdReward(createWallet({ adRewardsToday: 5 })).hintBalance).toBe(0);
  });
});

describe('getAdAvailability', () => {
  it.each([
    [{ hintBalance: 17, adRewardsToday: 4 }, 'available'],
    [{ hintBalance: 18 }, 'balanceLimit'],
    [{ adRewardsToday: 5 }, 'dailyLimit'],
  ])('maps %j to %s', (fields, expectedAvailability) => {
    expect(getAdAvailability(createWallet(fields))).toBe(expectedAvailability);
  });
});
