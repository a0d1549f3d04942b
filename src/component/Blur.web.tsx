import type { ReactElement } from 'react';

const style = { position: 'absolute', inset: 0, backdropFilter: 'blur(5px)' } as const;

export const Blur = (): ReactElement => <div data-testid="blur" style={style} />;
