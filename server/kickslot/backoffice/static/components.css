.heading { display: flex; flex-wrap: wrap; align-items: center; gap: 12px 16px; }
.heading > :has(h1) { flex: 1 1 280px; }
.heading h1 { margin: 0; font-size: 28px; font-weight: 800; line-height: 1.25; }
.caption { color: var(--muted); font-size: 11px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
.heading .caption { color: var(--accent); }
.detail { color: var(--muted); font-size: 13px; }
.detail a { text-decoration: underline; }
.number { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }

.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 16px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr)); gap: 16px; }
.with-aside { display: grid; grid-template-columns: minmax(0, 1fr); align-items: start; gap: 16px; }
@media (width >= 1200px) { .with-aside { grid-template-columns: minmax(0, 1fr) 340px; } }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
td .actions { flex-wrap: nowrap; justify-content: flex-end; }
.toolbar { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; margin-bottom: 16px; }
.search { display: flex; flex: 0 1 440px; gap: 8px; }
.search .btn { flex: none; }
.search input { background: var(--card); }

.chip { padding: 8px 16px; border: 1px solid var(--border); border-radius: 999px; background: var(--card); color: var(--text); font-size: 14px; font-weight: 600; }
.chip:hover { text-decoration: none; }
.chip[aria-current] { border-color: var(--primary); background: var(--accent-tint); color: var(--accent); }
.pill { display: inline-block; padding: 3px 10px; border-radius: 999px; background: color-mix(in srgb, currentcolor 9%, var(--card)); font-size: 12px; font-weight: 600; line-height: 18px; vertical-align: middle; white-space: nowrap; }
.tone-muted { color: var(--muted); }
.tone-success { color: var(--success); }
.tone-warning { color: var(--warning); }
.tone-error { color: var(--error); }

.icon-tile { display: inline-grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: var(--accent-tint); color: var(--accent); }
.tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); gap: 16px; }
.tile, .tile:hover { gap: 2px; padding: 20px; color: var(--text); text-decoration: none; }
a.tile:hover, .tile.is-urgent { border-color: var(--primary); }
.tile strong { font-size: 32px; font-weight: 800; line-height: 1.2; }
.tile .icon-tile { margin-bottom: 12px; }

.item { display: flex; flex-wrap: wrap; align-items: center; justify-content: flex-end; gap: 8px 12px; padding: 12px 20px; color: var(--text); }
.item + .item { border-top: 1px solid var(--border); }
.item-text { flex: 1 1 140px; min-width: 0; }
a.item:hover { background: var(--inset); text-decoration: none; }
.item.is-reported { box-shadow: inset 3px 0 var(--primary); background: var(--accent-tint); }
.user-text { white-space: pre-line; }
.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 10px 20px; margin: 0; }
.facts dt { color: var(--muted); font-weight: 400; }
.facts dd { margin: 0; font-weight: 600; text-align: right; }
.empty-state { padding: 36px 20px; text-align: center; }
.empty-state h3 { margin: 12px 0 4px; font-size: 17px; }
.empty-state p { max-width: 420px; margin: auto; color: var(--muted); }
.picture { display: block; width: 100%; max-height: 260px; border-radius: 12px; object-fit: contain; background: var(--inset); }
.thumbnail { width: 72px; height: 44px; border-radius: 10px; object-fit: cover; }

.crest { display: inline-grid; flex: none; place-items: center; width: 36px; height: 36px; border-radius: 50%; color: #fff; font-weight: 800; }
.crest-blue { background: #1d6fdc; }
.crest-red { background: #c8303c; }
.crest-green { background: #0b7f5b; }
.crest-purple { background: #7a3fd0; }
.crest-orange { background: #bf5408; }
.crest-teal { background: #0c7a8e; }
.crest-pink { background: #b4307f; }
.crest-slate { background: #3d4a63; }

.scoreboard { display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; gap: 20px; font-weight: 600; }
.scoreboard > :first-child { text-align: right; }
.scoreboard strong { font-size: 36px; font-weight: 800; text-align: center; }
.statistics input { width: 52px; min-height: 36px; margin-inline: auto; padding: 4px; text-align: center; }
.statistics td { padding: 4px 6px; }
.statistics th { padding-inline: 6px; }
.statistics th.number { text-align: center; }

dialog { width: min(520px, 100vw - 32px); padding: 24px; border: 1px solid var(--border); border-radius: 24px; background: var(--card); color: var(--text); font-size: 15px; font-weight: 400; text-align: left; white-space: normal; }
dialog::backdrop { background: rgb(0 0 0 / 55%); }
dialog h2 { margin-bottom: 8px; font-size: 20px; font-weight: 800; }
dialog p { color: var(--muted); }
dialog form > .actions { justify-content: flex-end; margin-top: 20px; }
.fields { display: grid; grid-template-columns: 1fr 1fr; gap: 14px; }
.fields > :not(.is-half) { grid-column: 1 / -1; }

.standalone { display: grid; place-items: center; min-height: 100vh; padding: 16px; }
.standalone .card { width: min(420px, 100%); padding: 32px; border-top: 4px solid var(--primary); border-radius: 24px; }
.standalone h1 { margin: 28px 0 6px; font-size: 25px; font-weight: 800; }
.standalone p { color: var(--muted); }
.standalone .btn { width: 100%; min-height: 48px; margin-top: 16px; }

/* On a phone, a table's row is a block of labelled values. backoffice.js sets `data-label`. */
@media (width < 768px) {
  .card-table, .card-table tbody { display: block; overflow-wrap: anywhere; }
  .card-table thead, .card-table td:empty { display: none; }
  .card-table tr { display: grid; grid-template-columns: minmax(0, 3fr) minmax(0, 2fr); gap: 8px 12px; padding: 14px 20px; }
  .card-table tr:has(> .number + .number + .number) { grid-template-columns: repeat(6, auto); }
  .card-table td .actions { justify-content: flex-start; }
  .card-table tr + tr { border-top: 1px solid var(--border); }
  .table.card-table tbody tr td { padding: 0; border: 0; text-align: left; }
  .card-table td:first-child { grid-column: 1 / -1; }
  .card-table td + td[data-label]::before { display: block; color: var(--muted); font-size: 11px; font-weight: 600; text-transform: uppercase; content: attr(data-label); }
  .statistics td, .table.statistics th { padding-inline: 2px; font-size: 13px; }
  .table.statistics th { font-size: 11px; letter-spacing: 0; text-transform: none; }
  .statistics input { width: 42px; }
}
