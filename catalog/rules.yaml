# Japan's routine and common voluntary vaccinations. No clinician has reviewed this file.
# docs/rules.md explains each field.
#
# An interval is the difference between two dates, so the law's "27 clear days" is 28 days.
# An age is reached on the eve of its anniversary, so "7 months + 1 day" is the anniversary itself.
# 施行令 is 予防接種法施行令, 施行規則 is 予防接種法施行規則, and 実施規則 is 予防接種実施規則.

version: jp-2026-04
effectiveFrom: 2026-04-01
ageCounting: day-before
fiscalYearStart: 04-01

liveSpacing:
  source: http://faq.city.fuji.shizuoka.jp/webccgjpub/dtil/000138/DTL000138680.htm
  exemptRoutes: [oral, nasal]

antigens:
  - { id: bcg, name: BCG, nameJa: BCG }
  - { id: covid-19, name: COVID-19, nameJa: 新型コロナ, seasonStart: 10-01 }
  - { id: diphtheria, name: Diphtheria, nameJa: ジフテリア }
  - { id: hepatitis-a, name: Hepatitis A, nameJa: A型肝炎 }
  - { id: hepatitis-b, name: Hepatitis B, nameJa: B型肝炎 }
  - { id: hib, name: Hib, nameJa: ヒブ }
  - { id: hpv, name: HPV, nameJa: HPV }
  - { id: influenza, name: Influenza, nameJa: インフルエンザ, seasonStart: 09-01 }
  - { id: japanese-encephalitis, name: Japanese encephalitis, nameJa: 日本脳炎 }
  - { id: measles, name: Measles, nameJa: 麻しん }
  - { id: meningococcal, name: Meningococcal, nameJa: 髄膜炎菌 }
  - { id: mumps, name: Mumps, nameJa: おたふくかぜ }
  - { id: pertussis, name: Pertussis, nameJa: 百日せき }
  - { id: pneumococcal, name: Pneumococcal, nameJa: 肺炎球菌 }
  - { id: pneumococcal-polysaccharide, name: Pneumococcal 23, nameJa: 肺炎球菌23価 }
  - { id: polio, name: Polio, nameJa: ポリオ }
  - { id: rabies, name: Rabies, nameJa: 狂犬病 }
  - { id: rotavirus, name: Rotavirus, nameJa: ロタウイルス }
  - { id: rsv, name: RSV, nameJa: RSウイルス }
  - { id: rubella, name: Rubella, nameJa: 風しん }
  - { id: tetanus, name: Tetanus, nameJa: 破傷風 }
  - { id: tick-borne-encephalitis, name: Tick-borne encephalitis, nameJa: ダニ媒介性脳炎 }
  - { id: typhoid, name: Typhoid, nameJa: 腸チフス }
  - { id: varicella, name: Varicella, nameJa: 水痘 }
  - { id: yellow-fever, name: Yellow fever, nameJa: 黄熱 }
  - { id: zoster, name: Zoster, nameJa: 帯状疱疹 }

productRules:
  - products: &dt [dtbik, dt-kmb, dt-takeda, dt-daiichi-sankyo, dt-seiken]
    source: 施行令 art. 3; 実施規則 art. 11
    limits: [{ severity: block, minAge: 11 years }]
  - products: [rotarix]
    source: 施行令 art. 3; 実施規則 art. 21
    limits: [{ severity: block, maxAge: 24 weeks }]
  - products: [rotateq]
    source: 施行令 art. 3; 実施規則 art. 21
    limits: [{ severity: block, maxAge: 32 weeks }]
  - products: [varicella-biken]
    source: https://hyakunen.or.jp/faq/9174
    judgedAs: { minAge: 50 years, antigens: [zoster] }
  - products: [flumist]
    source: https://takada-kodomo-clinic.com/information/flumist
    limits: [{ severity: block, minAge: 2 years, maxAge: 19 years }]
  - products: [influenza-daiichi-sankyo, influenza-daiichi-sankyo-025, influenza-daiichi-sankyo-05]
    source: Not confirmed by a source
    limits: [{ severity: block, minAge: 1 year }]
  - products: &pcv [prevenar-20, vaxneuvance, capvaxive, prevenar-13, prevenar-7]
    source: https://www.city.tondabayashi.lg.jp/soshiki/28/114016.html
    limits:
      - { severity: warn, onlyProducts: [prevenar-20, vaxneuvance, capvaxive] }
      - { severity: warn, keepProducts: [prevenar-20, vaxneuvance] }
      - { severity: block, minInterval: 1 day, afterProducts: [pneumovax] }
  - products: [capvaxive, arexvy, kostaive, vaxzevria]
    source: For adults only; not confirmed by a source
    limits: [{ severity: block, minAge: 18 years }]
  - products: [comirnaty, comirnaty-vial, spikevax, mnexspike]
    source: The ages in the product's name
    limits: [{ severity: block, minAge: 12 years }]
  - products: [comirnaty-child]
    source: The ages in the product's name
    limits: [{ severity: block, minAge: 5 years, maxAge: 12 years }]
  - products: [comirnaty-infant]
    source: The ages in the product's name
    limits: [{ severity: block, maxAge: 5 years }]
  - products: [spikevax-child]
    source: The ages in the product's name
    limits: [{ severity: block, maxAge: 12 years }]
  - products: [daichirona]
    source: Not confirmed by a source
    limits: [{ severity: block, minAge: 5 years }]
  - products: [nuvaxovid]
    source: Not confirmed by a source
    limits: [{ severity: block, minAge: 6 years }]

series:
  - id: dpt-ipv
    antigens: [diphtheria, pertussis, tetanus, polio]
    source: 施行令 art. 3; 実施規則 arts. 9-10
    when:
      products:
        [
          gobik,
          quintovac,
          tetrabik,
          quattrovac,
          squarekids,
          tribik,
          dpt-kaketsuken,
          dpt-denka,
          dpt-kitasato,
          dpt-takeda,
          imovax-polio,
        ]
    limits: &dpt-limits
      - { severity: block, minAge: 2 months, minInterval: 21 days }
      - { severity: warn, maxAge: 90 months }
    doses: &dpt-doses
      - doseNumber: 1
      - doseNumber: 2
      - doseNumber: 3
      - { doseNumber: 4, limits: [{ severity: block, minInterval: 6 months }] }

  - id: dt
    antigens: [diphtheria, tetanus]
    source: 施行令 art. 3; 実施規則 art. 11
    when: { products: *dt }
    counts: { minAge: 11 years }
    limits:
      - { severity: block, minInterval: 21 days }
      - { severity: warn, maxAge: 13 years }
    doses:
      - doseNumber: 1

  # A child may move to the 5-in-1 whatever their count of Hib, so Hib given alone is not counted.
  - id: hib-in-5-in-1
    antigens: [hib]
    source: 実施規則 arts. 9-10; https://www.city.minami-alps.yamanashi.jp/docs/19430.html
    when: { products: &five-in-one [gobik, quintovac] }
    counts: { products: *five-in-one }
    limits: *dpt-limits
    doses: *dpt-doses

  - id: hib-from-2-months
    antigens: [hib]
    source: 実施規則 arts. 9-10; 施行規則
    when: { products: [acthib] }
    startsWhen: { maxAge: 7 months }
    limits: &hib-limits
      - { severity: block, minAge: 2 months, minInterval: 21 days }
      - { severity: warn, maxAge: 60 months, minInterval: 28 days }
    doses:
      - doseNumber: 1
      - { doseNumber: 2, skipWhen: [{ minAge: 12 months + 1 day }] }
      - { doseNumber: 3, skipWhen: [{ minAge: 12 months + 1 day }] }
      - doseNumber: 4
        limits: [{ severity: block, minInterval: 7 months, when: { earlier: [{ atLeast: 3 }] } }]

  - id: hib-from-7-months
    antigens: [hib]
    source: 実施規則 arts. 9-10; 施行規則
    when: { products: [acthib] }
    startsWhen: { minAge: 7 months + 1 day, maxAge: 12 months }
    limits: *hib-limits
    doses:
      - doseNumber: 1
      - { doseNumber: 2, skipWhen: [{ minAge: 12 months + 1 day }] }
      - doseNumber: 3
        limits: [{ severity: block, minInterval: 7 months, when: { earlier: [{ atLeast: 2 }] } }]

  - id: hib-from-1-year
    antigens: [hib]
    source: 実施規則 art. 9
    when: { products: [acthib] }
    startsWhen: { minAge: 12 months + 1 day }
    limits: *hib-limits
    doses:
      - doseNumber: 1

  - id: pcv-from-2-months
    antigens: [pneumococcal]
    source: 施行令 art. 3; 実施規則 art. 17
    when: &child { maxAge: 18 years - 1 day }
    startsWhen: { maxAge: 7 months }
    limits: &pcv-limits
      - { severity: block, minAge: 2 months, minInterval: 28 days }
      - { severity: warn, maxAge: 60 months }
    doses:
      - doseNumber: 1
      - { doseNumber: 2, skipWhen: [{ minAge: 24 months + 1 day }] }
      - doseNumber: 3
        skipWhen:
          - minAge: 24 months + 1 day
          - earlier: [{ minAge: 12 months + 1 day, atLeast: 1 }]
      - doseNumber: 4
        limits: &pcv-booster [{ severity: block, minAge: 12 months, minInterval: 61 days }]

  - id: pcv-from-7-months
    antigens: [pneumococcal]
    source: 施行令 art. 3; 実施規則 art. 17
    when: *child
    startsWhen: { minAge: 7 months + 1 day, maxAge: 12 months }
    limits: *pcv-limits
    doses:
      - doseNumber: 1
      - { doseNumber: 2, skipWhen: [{ minAge: 24 months + 1 day }] }
      - { doseNumber: 3, limits: *pcv-booster }

  - id: pcv-from-1-year
    antigens: [pneumococcal]
    source: 施行令 art. 3; 実施規則 art. 17
    when: *child
    startsWhen: { minAge: 12 months + 1 day, maxAge: 24 months }
    limits: *pcv-limits
    doses:
      - doseNumber: 1
      - { doseNumber: 2, limits: [{ severity: block, minInterval: 61 days }] }

  - id: pcv-from-2-years
    antigens: [pneumococcal]
    source: 施行令 art. 3; 実施規則 art. 17
    when: *child
    startsWhen: { minAge: 24 months + 1 day }
    limits: *pcv-limits
    doses:
      - doseNumber: 1

  # Routine at 65, and from 60 with a listed disability.
  - id: pcv-adult
    antigens: [pneumococcal]
    source: 施行令 art. 3; 実施規則 art. 24
    when: { minAge: 18 years }
    counts: { minAge: 18 years, products: [prevenar-20, vaxneuvance, capvaxive] }
    limits:
      - { severity: block, minInterval: 28 days }
      - { severity: warn, minAge: 60 years }
    doses:
      - doseNumber: 1

  - id: ppsv
    antigens: [pneumococcal-polysaccharide]
    source: Not confirmed by a source
    limits:
      - { severity: block, minAge: 2 years }
      - { severity: block, minInterval: 1 day, afterProducts: *pcv }
      - { severity: warn, minInterval: 5 years }
    doses:
      - { doseNumber: 1, recurring: true }

  - id: hepatitis-b
    antigens: [hepatitis-b]
    source: 施行令 art. 3; 実施規則 art. 20
    limits:
      - { severity: block, minInterval: 7 days }
      - { severity: warn, maxAge: 1 year }
    doses:
      - doseNumber: 1
      - { doseNumber: 2, limits: [{ severity: block, minInterval: 28 days }] }
      - { doseNumber: 3, limits: [{ severity: block, minInterval: 140 days, afterDose: 1 }] }

  - id: rotavirus
    antigens: [rotavirus]
    source: 実施規則 art. 21; http://kansensho.jp/pc/article.html?id=QA20100204
    limits:
      - { severity: block, minAge: 6 weeks, minInterval: 28 days }
      - { severity: warn, keepProducts: [rotarix, rotateq] }
    doses:
      - { doseNumber: 1, limits: [{ severity: warn, maxAge: 14 weeks + 6 days }] }
      - doseNumber: 2
      - doseNumber: 3
        skipWhen:
          - products: [rotarix]
          - earlier: [{ products: [rotarix], atLeast: 2 }]

  - id: bcg
    antigens: [bcg]
    source: 施行令 art. 3; 実施規則 art. 16
    limits: [{ severity: warn, maxAge: 1 year }]
    doses:
      - doseNumber: 1

  # The second dose belongs to the year before school, in which a missed first dose is routine too.
  # The waivers by birth date are the extension that followed the shortage of this vaccine.
  - id: mr
    antigens: [measles, rubella]
    source: 実施規則 arts. 12-13; https://www.city.etajima.hiroshima.jp/cms/articles/show/10709
    limits: [{ severity: block, minAge: 12 months, minInterval: 28 days }]
    doses:
      - doseNumber: 1
        limits:
          - severity: warn
            maxAge: 24 months
            unless:
              - { minAge: start of fiscal year of 6 years, maxAge: end of fiscal year of 6 years }
              - { bornFrom: 2022-04-02, bornUntil: 2023-04-01, until: 2027-03-31 }
              - &mr-2-extension { bornFrom: 2018-04-02, bornUntil: 2019-04-01, until: 2027-03-31 }
      - doseNumber: 2
        limits:
          - severity: warn
            minAge: start of fiscal year of 6 years
            maxAge: end of fiscal year of 6 years
            unless: [*mr-2-extension]

  - id: varicella
    antigens: [varicella]
    source: 施行令 art. 3; 実施規則 art. 19. The 28 days are not confirmed by a source
    limits:
      - { severity: block, minAge: 12 months, minInterval: 28 days }
      - { severity: warn, maxAge: 36 months }
    doses:
      - doseNumber: 1
      - { doseNumber: 2, limits: [{ severity: warn, minInterval: 3 months }] }

  - id: mumps
    antigens: [mumps]
    source: http://www.soka-bokkurun.com/know/218-2/. The 28 days are not confirmed by a source
    limits: [{ severity: block, minAge: 1 year, minInterval: 28 days }]
    doses:
      - doseNumber: 1
      - doseNumber: 2

  # One dose between the ages of 9 and 13 is routine, however few came before it.
  - id: japanese-encephalitis
    antigens: [japanese-encephalitis]
    source: 施行令 art. 3; 実施規則 arts. 14-15 and its supplement
    limits: [{ severity: block, minAge: 6 months, minInterval: 7 days }]
    doses:
      - doseNumber: 1
        limits:
          - &je-first-stage
            severity: warn
            maxAge: 90 months
            unless:
              - { minAge: 9 years, maxAge: 13 years, earlier: [{ minAge: 9 years, atMost: 0 }] }
              - &je-catch-up { bornFrom: 1995-04-02, bornUntil: 2007-04-01, maxAge: 20 years }
      - { doseNumber: 2, limits: [*je-first-stage] }
      - { doseNumber: 3, limits: [*je-first-stage, { severity: block, minInterval: 6 months }] }
      - doseNumber: 4
        limits: [{ severity: warn, minAge: 9 years, maxAge: 13 years, unless: [*je-catch-up] }]

  # A start before 15 and a gap of 5 months make the second dose the last.
  - id: hpv
    antigens: [hpv]
    source: 実施規則 art. 18; https://onizawa-fc.com/blog/hpvv-for-man
    limits:
      - { severity: block, minAge: 9 years, minInterval: 1 month }
      - { severity: warn, onlyProducts: [silgard-9] }
    doses:
      - doseNumber: 1
      - doseNumber: 2
        skipWhen:
          - products: [silgard-9]
            minInterval: 5 months
            earlier: [{ products: [silgard-9], maxAge: 15 years, atLeast: 1 }]
      - { doseNumber: 3, limits: [{ severity: block, minInterval: 3 months }] }

  - id: influenza
    antigens: [influenza]
    source: 実施規則 art. 23; https://yuge-ent-clinic.com/influ/?page_id=77
    limits:
      - { severity: block, minAge: 6 months, minInterval: 7 days }
      - { severity: block, minInterval: 14 days, unless: [{ minAge: 13 years }] }
    doses:
      - doseNumber: 1
      - doseNumber: 2
        skipWhen:
          - products: [flumist]
          - earlier: [{ products: [flumist], atLeast: 1 }]

  - id: covid-19-from-65
    antigens: [covid-19]
    source: 施行令 art. 3; 実施規則 art. 25
    when: { minAge: 65 years }
    limits: &covid-limits
      - { severity: block, minAge: 6 months, minInterval: 21 days }
      - { severity: warn, minInterval: 3 months }
    doses:
      - doseNumber: 1

  - id: covid-19-under-65
    antigens: [covid-19]
    source: Not confirmed by a source
    when: { maxAge: 65 years - 1 day }
    limits: *covid-limits
    doses:
      - { doseNumber: 1, recurring: true }

  - id: zoster-live
    antigens: [zoster]
    source: 実施規則 art. 26; https://hyakunen.or.jp/faq/9174
    when: { products: [varicella-biken] }
    doses:
      - doseNumber: 1

  # From 18 to 49 it is for those at raised risk, which only a doctor can tell.
  - id: zoster-recombinant
    antigens: [zoster]
    source: 実施規則 art. 26; https://hyakunen.or.jp/faq/9174. The age of 18 is not confirmed
    when: { products: [shingrix] }
    counts: { products: [shingrix] }
    limits: [{ severity: block, minAge: 18 years, minInterval: 1 month }]
    doses:
      - doseNumber: 1
        limits: [{ severity: warn, minAge: 50 years, keepProducts: [varicella-biken] }]
      - { doseNumber: 2, limits: [{ severity: warn, minInterval: 2 months }] }

  # The app knows nothing of a pregnancy. These limits catch a patient who cannot be pregnant, and a
  # second dose within one pregnancy.
  - id: rsv-maternal
    antigens: [rsv]
    source: 実施規則 art. 22. The ages and the 24 weeks are not confirmed by a source
    when: { products: [abrysvo] }
    limits:
      - { severity: block, minAge: 10 years }
      - { severity: warn, minAge: 18 years }
      - { severity: warn, minAge: 60 years, when: { sexes: [male] } }
      - { severity: warn, minInterval: 24 weeks }
    doses:
      - { doseNumber: 1, recurring: true }

offers:
  - { name: 5-in-1, nameJa: 5種混合, products: *five-in-one }
  - { name: DPT, nameJa: 3種混合, products: [tribik] }
  - { name: Polio, nameJa: ポリオ, products: [imovax-polio] }
  - { name: Hib, nameJa: ヒブ, products: [acthib] }
  - { name: Pneumococcal, nameJa: 肺炎球菌, products: [prevenar-20, vaxneuvance], maxAge: 5 years }
  - { name: Hepatitis B, nameJa: B型肝炎, products: [bimmugen-025, heptavax-025] }
  - { name: Rotavirus, nameJa: ロタウイルス, products: [rotarix, rotateq] }
  - { name: BCG, nameJa: BCG, products: [bcg] }
  - name: Measles and rubella
    nameJa: 麻しん風しん
    products: [mearubik, mearubik-2, mr-takeda, mr-daiichi-sankyo]
  - { name: Measles, nameJa: 麻しん, products: [measles-takeda] }
  - { name: Rubella, nameJa: 風しん, products: [rubella-takeda] }
  - { name: Varicella, nameJa: 水痘, products: [varicella-biken], maxAge: 36 months }
  - name: Mumps
    nameJa: おたふくかぜ
    products: &mumps [mumps-takeda, mumps-daiichi-sankyo]
    maxAge: end of fiscal year of 6 years
    onlyWhen: [&not-begun { earlier: [{ atMost: 0 }] }]
  - name: Mumps
    nameJa: おたふくかぜ
    products: *mumps
    minAge: start of fiscal year of 6 years
    maxAge: end of fiscal year of 6 years
  - { name: Japanese encephalitis, nameJa: 日本脳炎, products: [jebik-v, encevac] }
  - { name: DT, nameJa: 2種混合, products: *dt }
  - {
      name: HPV,
      nameJa: HPV,
      products: [silgard-9],
      onlyWhen: [&begun { earlier: [{ atLeast: 1 }] }],
    }
  - name: HPV
    nameJa: HPV
    products: [silgard-9]
    minAge: start of fiscal year of 12 years
    maxAge: end of fiscal year of 16 years
    onlyWhen: [{ sexes: [female] }]
  # From 13 a second dose in the season is allowed, but it is not suggested.
  - name: Influenza
    nameJa: インフルエンザ
    products: [biken-ha, influenza-kmb]
    season: { from: 10-01, until: 03-31 }
    onlyWhen: [*not-begun, { maxAge: 13 years - 1 day }, { minInterval: 3 months }]
  - name: COVID-19
    nameJa: 新型コロナ
    products: [comirnaty, spikevax]
    minAge: 65 years
    season: { from: 10-01, until: 03-31 }
  - name: Pneumococcal
    nameJa: 肺炎球菌
    products: [prevenar-20]
    minAge: 65 years
    onlyWhen:
      [{ earlier: [{ atMost: 0 }, { products: [pneumovax], wholeHistory: true, atMost: 0 }] }]
  - { name: Zoster, nameJa: 帯状疱疹, products: [shingrix], onlyWhen: [*begun] }
  - { name: Zoster, nameJa: 帯状疱疹, products: [shingrix], minAge: 50 years }
