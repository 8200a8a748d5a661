# A made-up recall, for trying Vialmark. docs/notices.md says how to issue it.
kind: recall
title: 'SAMPLE, not a real recall: influenza vaccine, lots SF208 to SF212'
body: >
  This notice is made up, and so are its lots. Imagine that they were left outside the cold chain
  and may protect less well than they should.
action: >
  Nothing, since this is a sample. In a real recall you would set the remaining stock aside and
  contact each patient below.
product: 04987128116614
lots: SF208〜SF212
