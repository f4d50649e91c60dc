import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createCompanyWithCard, findCardFace, renderCardDetail } from '../../test/card-steps';
import { enterText, openTab, pressButton, renderApp } from '../../test/render-app';
import { server } from '../../test/test-server';

const DAY_MS = 24 * 60 * 60 * 1000;
const LIST_ITEM_HEIGHT = 64;

const isAnimated = (element) => element.props.jestAnimatedStyle !== undefined;

function listAnimatedStyles(container) {
  return container.queryAll(isAnimated).map(getAnimatedStyle);
}

function getAnimatedParentStyle({ parent }) {
  return isAnimated(parent) ? getAnimatedStyle(parent) : getAnimatedParentStyle(parent);
}

function scrollTo(scrollView, offset) {
  const size = { width: 390, height: 844 };
  const nativeEvent = {
    contentOffset: { x: 0, y: 0, ...offset },
    contentSize: { ...size, height: 2_000 },
    layoutMeasurement: size,
  };
  return fireEvent.scroll(scrollView, { nativeEvent });
}

describe('the card face', () => {
  test('does not fade to locked before the server confirms', async () => {
    const app = await renderCardDetail((await createCompanyWithCard()).company);
    await app.setNetworkMode('stalled');

    await pressButton('Lock');

    await screen.findByRole('button', { name: 'Lock', busy: true });
    expect(listAnimatedStyles(await findCardFace('Active'))).toMatchObject([{ opacity: 0 }]);
  });

  test('fades to locked after the server confirms', async () => {
    await renderCardDetail((await createCompanyWithCard()).company);

    await pressButton('Lock');

    const face = await findCardFace('Locked');
    await waitFor(() => expect(listAnimatedStyles(face)).toMatchObject([{ opacity: 1 }]));
  });

  test('turns over to reveal the details', async () => {
    const { company } = await createCompanyWithCard();
    await renderCardDetail(company);
    const face = await findCardFace('Active');

    await pressButton('Show details');
    await enterText('Password', company.holder.password);
    await pressButton('Continue');

    await waitFor(() => expect(getAnimatedParentStyle(face).transform).toContainEqual({ rotateY: '180deg' }));
  });
});

describe('Home', () => {
  test('dims a button while it is held', async () => {
    await renderApp({ user: (await createCompanyWithCard()).company.holder });
    const button = await screen.findByRole('button', { name: 'Scan a receipt' });

    await fireEvent(button, 'pressIn');

    await waitFor(() => expect(getAnimatedStyle(button).opacity).toBe(0.85));
  });

  test('grows the limit bar to a new hold', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 1_000_00 });
    await renderApp({ user: company.holder });
    const limitBar = await screen.findByLabelText(/^€1,000.00 available/);

    await server.authorizePayment(card, { amountMinor: 250_00 });

    await waitFor(() =>
      expect(listAnimatedStyles(limitBar)).toMatchObject([{ width: '25%' }, { width: '0%' }]),
    );
  });

  test('shows the limit of the card that the carousel snaps to', async () => {
    const { company } = await createCompanyWithCard();
    await server.issueCard(company, { monthlyLimitMinor: 500_00 });
    await renderApp({ user: company.holder });
    const carousel = await screen.findByLabelText('Your cards');

    await scrollTo(carousel, { x: carousel.props.snapToOffsets[1] });

    expect(await screen.findByText('€0 / €500 this month')).toBeVisible();
  });
});

describe('the first payment of a new day', () => {
  async function renderFeedOfYesterday() {
    await server.setClock(Date.now() - DAY_MS);
    const { company, card } = await createCompanyWithCard();
    for (let index = 0; index < 6; index++) await server.authorizePayment(card);
    await server.setClock(Date.now());
    await renderApp({ user: company.holder });
    await openTab('Transactions');
    await screen.findByText('Yesterday');
    const [list] = screen.container.queryAll(
      (element) => 'onScroll' in element.props && 'maintainVisibleContentPosition' in element.props,
    );

    async function receivePayment() {
      await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
      await screen.findByText('Today');
    }
    return { list, receivePayment };
  }

  /** The native scroll view scrolls by the distance that FlashList moves this empty view. */
  function getScrollAnchorTop(list) {
    const [anchor] = list.queryAll(
      ({ props }) => props.style?.position === 'absolute' && props.style.height === 0,
    );
    return anchor.props.style.top;
  }

  test('appears in view while the top of the feed is visible', async () => {
    const { list, receivePayment } = await renderFeedOfYesterday();
    await scrollTo(list, { y: 40 });
    const anchorTop = getScrollAnchorTop(list);

    await receivePayment();

    expect(getScrollAnchorTop(list)).toBe(anchorTop);
  });

  test('leaves the rows in place further down', async () => {
    const { list, receivePayment } = await renderFeedOfYesterday();
    await scrollTo(list, { y: 4 * LIST_ITEM_HEIGHT });
    // FlashList selects the row to keep in place 100 ms after the last scroll event.
    await new Promise((resolve) => setTimeout(resolve, 150));
    const anchorTop = getScrollAnchorTop(list);

    await receivePayment();

    expect(getScrollAnchorTop(list)).toBe(anchorTop + 2 * LIST_ITEM_HEIGHT);
  });
});
