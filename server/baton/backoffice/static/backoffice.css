/* The back office's layout. Colors and controls come from pages.css. */

.layout { display: grid; grid-template-columns: 248px minmax(0, 1fr); min-height: 100dvh; }

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100dvh;
  padding: 20px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--card);
}

.brand { display: flex; align-items: center; gap: 10px; padding: 0 10px; color: inherit; line-height: 1.1; }
.brand strong { display: block; font-size: 1.125rem; font-weight: 700; }

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text);
  white-space: nowrap;
}

.sidebar nav a:hover { background: var(--input); }
.sidebar nav a[aria-current] { background: var(--info-fill); color: var(--info); font-weight: 600; }
.menu-heading { padding: 16px 12px 4px; color: var(--text-secondary); font-size: 0.75rem; font-weight: 600; }
.account { display: grid; gap: 8px; justify-items: start; margin-top: auto; padding: 0 12px; overflow-wrap: anywhere; }

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
  max-width: 1200px;
  padding: 32px 40px 56px;
}

.heading-row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.heading-row > div { display: grid; gap: 4px; overflow-wrap: anywhere; }
.back-link { display: flex; align-items: center; gap: 6px; justify-self: start; font-size: 0.875rem; font-weight: 600; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.form .actions { margin-top: 8px; }

.layout .button { min-height: 44px; padding: 0 20px; font-size: 0.9375rem; white-space: nowrap; }
.layout .button.compact { min-height: 34px; padding: 0 14px; font-size: 0.8125rem; }
.layout .button.danger { color: var(--danger); }
.button.compact .icon { width: 16px; height: 16px; }

.card { padding: 24px; border-radius: 16px; background: var(--card); }
.narrow, .notice:has(~ .narrow) { max-width: 620px; }
.tag { display: inline-block; padding: 3px 9px; border-radius: 10px; font-size: 0.75rem; font-weight: 600; white-space: nowrap; }

.empty-state { display: grid; justify-items: center; gap: 4px; padding: 56px 24px; text-align: center; overflow-wrap: anywhere; }
.empty-state h2 { margin-top: 12px; font-size: 1.125rem; }

/* Overview and business pages */

.figures, .checklist { display: grid; grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); gap: 16px; padding: 0; }
.figure { display: grid; align-content: start; padding: 20px; color: inherit; }
.figure b { margin-top: 12px; font-size: 1.5rem; }
.icon-tile { display: grid; place-items: center; width: 36px; height: 36px; border-radius: 10px; }

.checklist li { align-items: center; font-size: 0.8125rem; }
.checklist .icon { display: block; }
.checklist .pending { background: var(--card); color: var(--text-secondary); }

.sections { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr)); gap: 16px; }
.section { padding: 0; overflow: hidden; }
.section > header { padding: 14px 20px; }

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  outline-offset: -2px;
}

.row-text { display: grid; flex: 1; color: var(--text); overflow-wrap: anywhere; }
a.row:hover { background: var(--info-fill); }
a.row::after { content: "›" / ""; color: var(--text-secondary); font-size: 1.25rem; }

/* Lists */

.search { position: relative; max-width: 380px; }
.search .icon { position: absolute; top: 13px; left: 12px; color: var(--text-secondary); }
.search .input { padding-left: 40px; background: var(--card); }

.table-card { padding: 0; overflow-x: auto; }
table { width: 100%; min-width: 720px; border-collapse: collapse; font-size: 0.875rem; }
th, td { padding: 14px 10px; text-align: left; }
:is(th, td):first-child { padding-left: 16px; }
:is(th, td):last-child { padding-right: 16px; }
th { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
th a { display: inline-flex; align-items: center; color: inherit; }
tbody td { border-top: 1px solid var(--border); }
td[data-column="created_at"] { color: var(--text-secondary); white-space: nowrap; }
td[data-column="last_error"] { min-width: 180px; color: var(--danger); overflow-wrap: anywhere; }
.action-cell { padding-block: 6px; text-align: right; }
.action-cell .actions { flex-wrap: nowrap; justify-content: end; }

/* Forms */

select.input {
  padding-right: 40px;
  background: var(--input) url("select-arrow.svg") right 10px center / 22px no-repeat;
  appearance: none;
}

.input[type="file"] { padding: 6px; font-size: 0.875rem; }

.input::file-selector-button {
  height: 34px;
  margin-right: 12px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--link);
  font: inherit;
  font-weight: 600;
}

.day-fields { display: grid; gap: 8px; margin-top: 8px; padding: 0; border: 0; }
.day-fields .field { grid-template-columns: 96px minmax(0, 1fr); align-items: center; }
.day-fields .field-error { grid-column: 2; }

.credential {
  padding: 16px;
  border-radius: 12px;
  background: var(--input);
  font-family: ui-monospace, monospace;
  overflow-wrap: anywhere;
  user-select: all;
}

@media (max-width: 860px) {
  .layout { display: block; }
  .layout .button.compact { min-height: 44px; }
  .content { padding: 20px 16px 40px; }
  .sidebar { position: static; flex-flow: row wrap; align-items: center; gap: 8px; height: auto; padding: 12px 6px; border: 0; }
  .sidebar nav { display: flex; order: 1; width: 100%; overflow-x: auto; }
  .account { margin: 0 0 0 auto; }
  .account span, .menu-heading { display: none; }
}
