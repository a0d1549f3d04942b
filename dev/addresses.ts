/** Firebase treats a `demo-` project as local only. */
export const DEMO_PROJECT = 'demo-scripture-study';
