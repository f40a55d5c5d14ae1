# Tenses that french-verbs-lefff gets wrong or leaves incomplete. Each has six cells (je, tu, il,
# nous, vous, ils), and a participle has one. "/" separates variants and "-" is an empty cell.
- headword: accroître
  tenses: { participlePast: accru }
- headword: asseoir
  prefixes: [r]
  tenses:
    indicativePresent: assieds/assois, assieds/assois, assied/assoit, asseyons/assoyons, asseyez/assoyez, asseyent/assoient
    indicativeImperfect: asseyais/assoyais, asseyais/assoyais, asseyait/assoyait, asseyions/assoyions, asseyiez/assoyiez, asseyaient/assoyaient
    indicativeFuture: assiérai/assoirai, assiéras/assoiras, assiéra/assoira, assiérons/assoirons, assiérez/assoirez, assiéront/assoiront
    subjunctivePresent: asseye/assoie, asseyes/assoies, asseye/assoie, asseyions/assoyions, asseyiez/assoyiez, asseyent/assoient
    conditionalPresent: assiérais/assoirais, assiérais/assoirais, assiérait/assoirait, assiérions/assoirions, assiériez/assoiriez, assiéraient/assoiraient
    imperativePresent: "-, assieds/assois, -, asseyons/assoyons, asseyez/assoyez, -"
    participlePresent: asseyant/assoyant
- headword: béer
  tenses:
    indicativePresent: bée, bées, bée, béons, béez, béent
    indicativeImperfect: béais, béais, béait, béions, béiez, béaient
    participlePast: béé
- headword: décroître
  tenses: { participlePast: décru }
- headword: échoir
  tenses: { participlePresent: échéant }
- headword: ensuivre
  tenses: { participlePresent: ensuivant }
- headword: faillir
  tenses:
    indicativePresent: faillis, faillis, faillit, faillissons, faillissez, faillissent
    indicativeImperfect: faillissais, faillissais, faillissait, faillissions, faillissiez, faillissaient
    subjunctivePresent: faillisse, faillisses, faillisse, faillissions, faillissiez, faillissent
    imperativePresent: "-"
    participlePresent: faillissant
- headword: foutre
  prefixes: [contre]
  tenses:
    indicativePresent: fous, fous, fout, foutons, foutez, foutent
    imperativePresent: "-, fous, -, foutons, foutez, -"
- headword: frire
  tenses:
    indicativePresent: fris, fris, frit, -, -, -
    indicativeImperfect: "-"
    indicativeSimplePast: "-"
    subjunctivePresent: "-"
    subjunctiveImperfect: "-"
    imperativePresent: "-, fris, -, -, -, -"
    participlePresent: "-"
- headword: gésir
  tenses:
    indicativePresent: gis, gis, gît, gisons, gisez, gisent
    indicativeImperfect: gisais, gisais, gisait, gisions, gisiez, gisaient
- headword: inclure
  tenses: { participlePast: inclus }
- headword: luire
  prefixes: [re]
  tenses: { participlePast: lui }
- headword: occlure
  tenses: { participlePast: occlus }
- headword: parfaire
  tenses: { participlePast: parfait }
- headword: pleuvoir
  tenses: { subjunctiveImperfect: "-, -, plût, -, -, plussent" }
- headword: pouvoir
  tenses: { indicativePresent: "peux/puis, peux, peut, pouvons, pouvez, peuvent" }
- headword: reclure
  tenses: { participlePast: reclus }
- headword: repaître
  tenses:
    subjunctiveImperfect: repusse, repusses, repût, repussions, repussiez, repussent
- headword: résoudre
  tenses: { participlePast: résolu }
- headword: ressortir
  tenses:
    indicativePresent: ressors, ressors, ressort, ressortons, ressortez, ressortent
    indicativeImperfect: ressortais, ressortais, ressortait, ressortions, ressortiez, ressortaient
    subjunctivePresent: ressorte, ressortes, ressorte, ressortions, ressortiez, ressortent
    imperativePresent: "-, ressors, -, ressortons, ressortez, -"
    participlePresent: ressortant
- headword: saillir
  tenses:
    indicativePresent: saillis, saillis, saillit/saille, saillissons, saillissez, saillissent/saillent
    imperativePresent: "-, saillis, -, saillissons, saillissez, -"
- headword: surseoir
  tenses:
    indicativePresent: sursois, sursois, sursoit, sursoyons, sursoyez, sursoient
    indicativeImperfect: sursoyais, sursoyais, sursoyait, sursoyions, sursoyiez, sursoyaient
    indicativeSimplePast: sursis, sursis, sursit, sursîmes, sursîtes, sursirent
    subjunctivePresent: sursoie, sursoies, sursoie, sursoyions, sursoyiez, sursoient
    subjunctiveImperfect: sursisse, sursisses, sursît, sursissions, sursissiez, sursissent
    imperativePresent: "-, sursois, -, sursoyons, sursoyez, -"
    participlePresent: sursoyant
    participlePast: sursis
- headword: taire
  tenses: { indicativePresent: "tais, tais, tait, taisons, taisez, taisent" }
- headword: vêtir
  prefixes: [dé, re]
  tenses: { indicativePresent: "vêts, vêts, vêt, vêtons, vêtez, vêtent" }
- headword: vouloir
  tenses: { imperativePresent: "-, veuille/veux, -, veuillons/voulons, veuillez/voulez, -" }
