export const findings = {
  finding: {
    block: 'Blocked: {{title}}',
    warn: 'Warning: {{title}}',
    from: 'It can be given from {{day}}.',
    kind: {
      'no-rule': {
        title: 'No rule available',
        text: 'Age and interval were not checked for {{antigens}}.',
      },
      'too-young': { title: 'Too young', text: 'This dose is given from the age of {{age}}.' },
      'too-old': {
        title: 'Past the age limit',
        text: 'The limit for this dose is {{age}}. The last day was {{day}}.',
      },
      'too-soon': {
        title: 'Too soon after dose {{otherDoseNumber}}',
        text: 'Dose {{otherDoseNumber}} was {{gap}} earlier, on {{day}}. The rule needs {{needed}}.',
      },
      'too-close-to-later': {
        title: 'Too close to a later dose',
        text: 'With this one counted, the dose of {{day}} has a gap of {{gap}}. The rule needs {{needed}}.',
      },
      'live-spacing': {
        title: 'Too close to another live vaccine',
        text: '{{product}} was given on {{day}}, {{gap}} apart. Live vaccines need {{needed}}.',
      },
      'same-day': {
        title: 'Already given that day',
        text: 'The history holds a dose on this date for {{antigens}}.',
      },
      'series-complete': {
        title: 'The series is complete',
        text: 'The series for {{antigens}} ends with dose {{maxDoses}}.',
      },
      'season-complete': {
        title: 'This season’s doses are complete',
        text: 'A season for {{antigens}} ends with dose {{maxDoses}}.',
      },
      'product-change': {
        title: 'A different product',
        text: 'The series began with {{product}} and should keep to it.',
      },
      'product-not-allowed': {
        title: 'Not the product for this dose',
        text: 'The rules for {{antigens}} do not allow it for this patient or dose.',
      },
      expired: {
        title: 'The vaccine has expired',
        text: 'Its last day was {{day}}. Use another pack.',
      },
      recalled: {
        title: 'The lot is recalled',
        text: 'Lot {{lot}} is under recall. Set it aside and use another pack.',
      },
      'begins-with-recalled': {
        title: 'The lot may be recalled',
        text: '{{lot}} begins with the recalled lot {{recalledLot}}. Compare it with the label.',
      },
      'future-date': {
        title: 'The date is in the future',
        text: 'Record a dose on or after the day it is given.',
      },
      'before-birth': {
        title: 'The date is before the birth',
        text: 'Check the date, and that this is the right patient.',
      },
      'history-not-loaded': {
        title: 'The history is not loaded',
        text: 'Earlier doses and allergies are unknown. Check the handbook, and set the dose number yourself.',
      },
      'unknown-earlier-product': {
        title: 'An earlier dose was not counted',
        text: 'Its product is not in this phone’s catalog. Check the handbook.',
      },
    },
  },
};
