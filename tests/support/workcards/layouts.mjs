const table = (rows, className = '') =>
  `<table class="${className}">${rows.map((cells) => `<tr>${cells.join('')}</tr>`).join('')}</table>`;
const th = (text) => `<th>${text}</th>`;
const td = (text = '') => `<td>${text || '&nbsp;'}</td>`;
const box = (label, text) => `<td><small>${label}</small><br>${text || '&nbsp;'}</td>`;
const steps = (card) => card.steps.map((step, index) => `<p>${index + 1}. ${step}</p>`).join('');
const footer = (card) => `<footer>Form ${card.form} &emsp; Issue 3 &emsp; Rev date ${card.revised}</footer>`;

/** Each layout places the same facts as a different kind of card does. An absent fact leaves its field empty. */
export const LAYOUTS = {
  headings: (card) => `
    <h1>ROUTINE WORK CARD</h1>
    ${table(
      [
        ['A/C REG', 'A/C TYPE', 'ATA', 'WORK ORDER NO.', 'DATE'].map(th),
        [card.registration, card.type, card.ata, card.workOrder, card.date].map(td),
      ],
      'centred',
    )}
    <h2>${card.title}</h2>${steps(card)}${footer(card)}`,

  inline: (card) => `
    <h1>Defect Rectification Sheet</h1>
    <p>Aircraft type: ${card.type} &emsp;&emsp; Registration: ${card.registration}</p>
    <p>${card.workOrderLabel}${card.workOrder} &emsp;&emsp; ${card.ata && `ATA ${card.ata}`}</p>
    <p>Date: ${card.date}</p>
    <h2>${card.title}</h2>${steps(card)}${footer(card)}`,

  grid: (card) => `
    <h1>MAINTENANCE JOB CARD</h1>
    ${table([
      [th('Document No.'), td(card.form), th('Issue date'), td(card.revised)],
      [th('A/C Reg.'), td(card.registration), th('Type'), td(card.type)],
      [th('Work Order'), td(card.workOrder), th('ATA Chapter'), td(card.ata)],
      [th('Station'), td('Hangar 2'), th('Date performed'), td(card.date)],
    ])}
    <h2>${card.title}</h2>${steps(card)}`,

  boxes: (card) => `
    <h1>NON-ROUTINE CARD</h1>
    ${table([
      [box('TAIL NO.', card.registration), box('W/O NO.', card.workOrder), box('ATA', card.ata)],
      [box('MODEL', card.type), box('FORM NO.', card.form), box('REVISION DATE', card.revised)],
    ])}
    <h2>${card.title}</h2>${steps(card)}
    ${table([[box('MECHANIC'), box('INSPECTOR'), box('DATE COMPLETED', card.date)]])}`,

  taskNumber: (card) => `
    ${table([
      [th(card.type), th('JOB CARD'), th(`Rev. date: ${card.revised}`)],
      [td(`A/C: ${card.registration}`), td(`${card.workOrderLabel}${card.workOrder}`), td('Zone 730')],
    ])}
    <h2>${card.taskNumber && `TASK ${card.taskNumber}`}</h2><h2>${card.title}</h2>${steps(card)}
    ${table([['MECH', 'INSP', 'DATE'].map(th), ['', '', card.date].map(td)])}`,
};

export const pageOf = (body, font) => `<!doctype html>
  <style>
    body { margin: 0; background: #6b6257; }
    main { box-sizing: border-box; position: relative; width: 794px; height: 1123px; padding: 60px 50px;
      background: white; color: #111; font: 14px ${font}; }
    h1 { font-size: 22px; } h2 { font-size: 16px; margin-top: 24px; } small { font-size: 11px; }
    table { width: 100%; border-collapse: collapse; margin: 16px 0; }
    th, td { border: 1px solid #111; padding: 7px 9px; text-align: left; }
    .centred th, .centred td { text-align: center; }
    .centred th { background: #d5d5d5; }
    footer { position: absolute; bottom: 50px; font-size: 11px; }
  </style>
  <main>${body}</main>`;
