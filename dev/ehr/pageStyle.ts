export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --page: light-dark(#f8fafc, #0a0a0b);
  --card: light-dark(#ffffff, #111113);
  --outline: light-dark(#cbd5e1, #2a2a2e);
  --text: light-dark(#0f172a, #ffffff);
  --second: light-dark(#475569, #a0a0a8);
  --accent: light-dark(#0f766e, #00d1ff);
}
body { margin: 0; background: var(--page); color: var(--text); font: 15px/22px system-ui, sans-serif; }
main { max-width: 1200px; margin: 0 auto; padding: 40px 20px; }
h1 { margin: 0 0 8px; font-size: 28px; }
h2 { margin: 0; color: var(--accent); font-size: 12px; letter-spacing: 1px; text-transform: uppercase; }
header { display: flex; justify-content: space-between; margin: 32px 0 12px; }
p { margin: 0 0 24px; }
p, small, th { color: var(--second); }
a { color: var(--accent); }
strong { font-weight: 600; }
small { display: block; font-size: 13px; }
code { flex: 1; font-size: 14px; }
form { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; padding: 16px; }
button {
  min-height: 44px; padding: 0 20px; border: 0; border-radius: 12px; cursor: pointer;
  background: var(--accent); color: var(--card); font: inherit; font-weight: 600;
}
button:active { opacity: 0.8; }
table { width: 100%; min-width: 960px; border-collapse: collapse; text-align: left; }
th, td { padding: 12px 0 12px 16px; }
td:last-child { padding-right: 16px; }
td:nth-child(3), td:nth-child(4) { white-space: nowrap; }
th { font-size: 13px; }
td { border-top: 1px solid var(--outline); }
.card { overflow-x: auto; border: 1px solid var(--outline); border-radius: 16px; background: var(--card); }
.empty { padding: 48px 16px; text-align: center; }
.badge {
  padding: 4px 10px; border-radius: 8px; font-size: 12px; font-weight: 600; white-space: nowrap;
  background: color-mix(in srgb, currentColor 12%, transparent);
}
.good { color: light-dark(#166534, #22c55e); }
.bad { color: light-dark(#b91c1c, #f87171); }
`;
