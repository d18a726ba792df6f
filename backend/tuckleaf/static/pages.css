/* The stylesheet of every server-rendered page. The colours are the app's. */

:root {
  --page: #f8fafc;
  --card: #fff;
  --border: rgb(15 23 42 / 9%);
  --outline: #64748b;
  --text: #0f172a;
  --caption: #475569;
  --accent: #6d28d9;
  --accent-tint: #f2ebfd;
  --life-area: #1d4ed8;
  --life-area-tint: #e8edfb;
  --kind: #155e75;
  --kind-tint: #e4f3f7;
  --error: #b91c1c;
  --gradient: linear-gradient(135deg, #7c3aed, #2563eb);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1a2436;
    --border: rgb(255 255 255 / 9%);
    --text: #fff;
    --caption: #94a3b8;
    --accent: #a78bfa;
    --accent-tint: #2b2857;
    --life-area: #60a5fa;
    --life-area-tint: #23354f;
    --kind: #22d3ee;
    --kind-tint: #1b394c;
    --error: #f87171;
  }
}

* { box-sizing: border-box; }
html { scroll-padding-top: 7rem; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
main, .masthead { max-width: 42rem; margin: 0 auto; padding: 0.75rem 1rem; }
main { padding-bottom: 3rem; }
h1, h2, h3 { margin: 1.5rem 0 0.5rem; font-weight: 800; line-height: 1.2; }
h1 { margin-top: 0; font-size: 1.75rem; letter-spacing: -0.02em; }
h2 { font-size: 1.25rem; }
h3 { font-size: 1rem; }
p { margin: 0 0 0.75rem; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }

/* Header */
.masthead { position: sticky; top: 0; z-index: 1; display: flex; align-items: center; justify-content: space-between; gap: 0.75rem; background: var(--page); }
.brand { display: flex; align-items: center; gap: 0.625rem; margin: 0; font-weight: 700; }
.brand svg { width: 2rem; height: 2rem; border-radius: 0.625rem; background: var(--gradient); }
.exit-link { display: flex; align-items: center; min-height: 2.75rem; padding: 0 1rem; border: 1px solid var(--border); border-radius: 2rem; background: var(--card); color: var(--text); font-size: 0.875rem; font-weight: 700; text-decoration: none; }

/* Text and cards */
.overline, label, legend { color: var(--caption); font-size: 0.8125rem; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
.overline { margin-bottom: 0.25rem; }
.caption { color: var(--caption); font-size: 0.875rem; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
.expiry-date { white-space: nowrap; }
.long-heading { font-size: 1.25rem; }
.card { margin: 0 0 0.75rem; padding: 1rem; border: 1px solid var(--border); border-radius: 1.125rem; background: var(--card); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.notice { border-color: var(--accent); background: var(--accent-tint); }
.plain-list, .chips { margin: 0; padding: 0; list-style: none; }
.entry p { margin-bottom: 0.5rem; }
.chips { display: flex; flex-wrap: wrap; gap: 0.375rem; }
.chips li { padding: 0.1875rem 0.625rem; border-radius: 1rem; font-size: 0.75rem; font-weight: 700; }
.chip-dimension { background: var(--accent-tint); color: var(--accent); }
.chip-life-area { background: var(--life-area-tint); color: var(--life-area); }
.chip-kind { background: var(--kind-tint); color: var(--kind); }
.status { padding: 2.5rem 0 1.5rem; text-align: center; }
.status svg { width: 6rem; height: 6rem; margin-bottom: 1rem; padding: 1.625rem; border-radius: 50%; background: var(--accent-tint); fill: none; stroke: var(--accent); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.status p { color: var(--caption); }

/* Tables and helplines */
table { width: 100%; border-collapse: collapse; font-size: 0.875rem; font-variant-numeric: tabular-nums; overflow-wrap: normal; }
th, td { padding: 0.5rem 0 0.5rem 0.5rem; border-top: 1px solid var(--border); text-align: end; }
th:first-child { padding-inline-start: 0; text-align: start; }
thead th { min-width: 2rem; border: 0; vertical-align: bottom; color: var(--caption); font-size: 0.75rem; }
.helplines a { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 0.75rem; min-height: 2.75rem; padding: 0.5rem 0; border-top: 1px solid var(--border); color: var(--text); font-size: 0.9375rem; font-weight: 700; text-decoration: none; }
.helplines .address { color: var(--accent); white-space: nowrap; }
.helplines .caption { width: 100%; font-weight: 400; }

/* Form */
.field { min-width: 0; margin: 1rem 0 0; padding: 0; border: 0; }
.field > label, legend { display: block; margin-bottom: 0.375rem; padding: 0; }
input[type='text'], textarea { display: block; width: 100%; min-height: 3rem; padding: 0.75rem; border: 1px solid var(--outline); border-radius: 0.875rem; background: var(--card); color: inherit; font: inherit; resize: vertical; }
input[aria-invalid], textarea[aria-invalid] { border: 2px solid var(--error); }
.hint, .error { margin: 0.375rem 0 0; font-size: 0.875rem; }
.hint { color: var(--caption); }
.error { color: var(--error); font-weight: 600; }
.error-summary { margin-bottom: 1.5rem; border: 2px solid var(--error); }
.choices { display: grid; grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr)); gap: 0.5rem; }
.choices label { display: flex; align-items: center; gap: 0.5rem; min-height: 2.75rem; padding: 0 0.625rem; border: 1px solid var(--outline); border-radius: 2rem; color: var(--text); font-size: 0.875rem; letter-spacing: 0; text-transform: none; white-space: nowrap; cursor: pointer; }
.choices label:has(:checked) { border-color: var(--accent); background: var(--accent-tint); color: var(--accent); }
.choices input { flex: none; width: 1rem; height: 1rem; margin: 0; border: 2px solid var(--outline); border-radius: 50%; appearance: none; }
.choices input:checked { border: 5px solid var(--accent); }
button { width: 100%; min-height: 3.25rem; margin-top: 1.25rem; border: 0; border-radius: 0.875rem; background: #7c3aed var(--gradient); color: #fff; font: inherit; font-weight: 700; cursor: pointer; }
button:active, .exit-link:active { opacity: 0.8; }

@media screen and (max-width: 22.5rem) {
  tr { display: grid; grid-template-columns: repeat(4, 1fr); }
  th, td { padding-inline-start: 0; text-align: start; }
  th:first-child { grid-column: 1 / -1; padding-bottom: 0; }
  thead th:first-child { position: absolute; clip-path: inset(50%); }
  td { padding-top: 0; border: 0; }
  .choices label { gap: 0.375rem; padding: 0 0.5rem; font-size: 0.8125rem; }
}

@media print {
  @page { margin: 18mm; }
  :root { color-scheme: light; }
  body { background: none; font-size: 11pt; }
  main { max-width: none; padding: 0; }
  .masthead, form { display: none; }
  .card { padding: 0.5rem 0; border: 0; border-top: 1px solid var(--outline); border-radius: 0; background: none; break-inside: avoid; }
  .chips li { border: 1px solid; background: none; color: var(--text); }
  h2 { break-after: avoid; }
}
