import { screen } from '@testing-library/react-native';

import { typeQuery } from '../support/feedActions';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 10: search', () => {
  it('lists the comparison of component and bean for "Bean"', async () => {
    await renderApp({ route: '/refresh' });
    await typeQuery('Bean');

    expect(screen.getByRole('button', { name: /^@Component vs @Bean/ })).toHaveTextContent(
      /Spring Core · Comparison/,
    );
  });
});
