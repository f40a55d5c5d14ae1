- headword: ἀνάπτω
  rank: 2171
  partOfSpeech: verb
  senses:
    - attacher, suspendre
    - allumer
- headword: ἀριθμέω
  rank: 2172
  partOfSpeech: verb
  senses:
    - compter, dénombrer
  descendants: [arithmétique]
- headword: ἀνώτερος
  rank: 2177
  partOfSpeech: adjective
  principalParts: ἀνωτέρα, ἀνώτερον
  senses:
    - plus haut, supérieur
    - antérieur
- headword: ἐπιχέω
  rank: 2180
  partOfSpeech: verb
  senses:
    - verser sur
- headword: δεινότης
  rank: 2182
  partOfSpeech: noun
  gender: feminine
  principalParts: δεινότητος
  senses:
    - habileté, force oratoire
    - caractère terrible
- headword: διαζεύγνυμαι
  rank: 2183
  partOfSpeech: verb
  senses:
    - être séparé, être disjoint
- headword: αἰνός
  rank: 2185
  partOfSpeech: adjective
  principalParts: αἰνή, αἰνόν
  senses:
    - terrible, affreux
- headword: ἐκεῖσε
  rank: 2188
  partOfSpeech: adverb
  senses:
    - là-bas (avec mouvement)
- headword: ἀρρωστία
  rank: 2192
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀρρωστίας
  senses:
    - faiblesse, maladie
- headword: ἀτιμάζω
  rank: 2196
  partOfSpeech: verb
  senses:
    - mépriser, déshonorer
- headword: ἐπιτιμάω
  rank: 2197
  partOfSpeech: verb
  senses:
    - blâmer, reprocher
- headword: ὑπέχω
  rank: 2200
  partOfSpeech: verb
  senses:
    - tenir dessous, tendre
    - subir (une peine), rendre (des comptes)
- headword: εὔδηλος
  rank: 2203
  partOfSpeech: adjective
  principalParts: εὔδηλον
  senses:
    - bien visible, évident
- headword: δημοσίᾳ
  rank: 2206
  partOfSpeech: adverb
  senses:
    - au nom de l'État, aux frais de l'État
    - en public
- headword: εἰκοστός
  rank: 2208
  partOfSpeech: adjective
  principalParts: εἰκοστή, εἰκοστόν
  senses:
    - vingtième
- headword: περίκειμαι
  rank: 2211
  partOfSpeech: verb
  senses:
    - être placé autour
    - être revêtu de
- headword: μερίς
  rank: 2213
  partOfSpeech: noun
  gender: feminine
  principalParts: μερίδος
  senses:
    - part, portion
    - parti
- headword: ἀσώματος
  rank: 2214
  partOfSpeech: adjective
  principalParts: ἀσώματον
  senses:
    - incorporel
- headword: ὡσεί
  rank: 2219
  partOfSpeech: adverb
  senses:
    - comme si, comme
    - environ
- headword: μεσημβρία
  rank: 2220
  partOfSpeech: noun
  gender: feminine
  principalParts: μεσημβρίας
  senses:
    - midi
    - sud
- headword: ὑπήκοος
  rank: 2221
  partOfSpeech: adjective
  principalParts: ὑπήκοον
  senses:
    - soumis, obéissant
- headword: συνοράω
  rank: 2223
  partOfSpeech: verb
  senses:
    - embrasser du regard
    - comprendre
- headword: ἐφάπτω
  rank: 2224
  partOfSpeech: verb
  senses:
    - attacher à
    - toucher, atteindre (au moyen)
- headword: βορέας
  rank: 2226
  partOfSpeech: noun
  gender: masculine
  principalParts: βορέου
  senses:
    - vent du nord
    - nord
  descendants: [boréal]
- headword: ναύτης
  rank: 2227
  partOfSpeech: noun
  gender: masculine
  principalParts: ναύτου
  senses:
    - marin, matelot
  descendants: [nautique, astronaute]
- headword: ἄργυρος
  rank: 2228
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀργύρου
  senses:
    - argent (métal)
  descendants: [hydrargyre]
- headword: σαρκώδης
  rank: 2230
  partOfSpeech: adjective
  principalParts: σαρκῶδες
  senses:
    - charnu
- headword: τλάω
  rank: 2232
  partOfSpeech: verb
  senses:
    - supporter, endurer
    - oser
- headword: ἀναγγέλλω
  rank: 2234
  partOfSpeech: verb
  senses:
    - rapporter, annoncer
- headword: ἀληθεύω
  rank: 2242
  partOfSpeech: verb
  senses:
    - dire la vérité
- headword: πῇ
  rank: 2248
  partOfSpeech: adverb
  senses:
    - par où ?
    - comment ?
- headword: φυτεύω
  rank: 2249
  partOfSpeech: verb
  senses:
    - planter
    - engendrer
- headword: ἀργαλέος
  rank: 2250
  partOfSpeech: adjective
  principalParts: ἀργαλέα, ἀργαλέον
  senses:
    - pénible, difficile
- headword: ἐνθένδε
  rank: 2253
  partOfSpeech: adverb
  senses:
    - d'ici
- headword: ἀνασπάω
  rank: 2254
  partOfSpeech: verb
  senses:
    - tirer vers le haut
    - arracher
- headword: ἀργύρεος
  rank: 2257
  partOfSpeech: adjective
  principalParts: ἀργυρέα, ἀργύρεον
  senses:
    - d'argent
- headword: δυσχερής
  rank: 2264
  partOfSpeech: adjective
  principalParts: δυσχερές
  senses:
    - pénible, désagréable
    - difficile
- headword: ἀπαγορεύω
  rank: 2265
  partOfSpeech: verb
  senses:
    - interdire
    - renoncer, être épuisé
- headword: σφοδρότης
  rank: 2267
  partOfSpeech: noun
  gender: feminine
  principalParts: σφοδρότητος
  senses:
    - violence, véhémence
- headword: πόμα
  rank: 2272
  partOfSpeech: noun
  gender: neuter
  principalParts: πόματος
  senses:
    - boisson, breuvage
- headword: καταμήνιος
  rank: 2273
  partOfSpeech: adjective
  principalParts: καταμήνιον
  senses:
    - mensuel
    - règles, menstrues (au neutre pluriel)
- headword: ἀκούσιος
  rank: 2277
  partOfSpeech: adjective
  principalParts: ἀκούσιον
  senses:
    - involontaire
- headword: εὐπορέω
  rank: 2284
  partOfSpeech: verb
  senses:
    - avoir en abondance, être à l'aise
    - trouver un moyen
- headword: τοιγαροῦν
  rank: 2287
  partOfSpeech: particle
  senses:
    - voilà pourquoi, ainsi donc
- headword: φιλανθρωπία
  rank: 2290
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλανθρωπίας
  senses:
    - humanité, bienveillance
  descendants: [philanthropie]
- headword: ἐλαία
  rank: 2292
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐλαίας
  senses:
    - olivier
    - olive
  descendants: [olive]
- headword: ἐξάπτω
  rank: 2293
  partOfSpeech: verb
  senses:
    - attacher, suspendre
    - allumer
- headword: πρίαμαι
  rank: 2295
  partOfSpeech: verb
  senses:
    - acheter (à l'aoriste ἐπριάμην)
- headword: καταδύω
  rank: 2296
  partOfSpeech: verb
  senses:
    - s'enfoncer, plonger
    - couler (un navire)
- headword: ἀποφέρω
  rank: 2298
  partOfSpeech: verb
  senses:
    - emporter
    - rapporter, remettre
- headword: ἐμφανής
  rank: 2301
  partOfSpeech: adjective
  principalParts: ἐμφανές
  senses:
    - visible, manifeste
- headword: διακόπτω
  rank: 2302
  partOfSpeech: verb
  senses:
    - couper en deux, rompre
    - interrompre
- headword: οὐδαμοῦ
  rank: 2304
  partOfSpeech: adverb
  senses:
    - nulle part
- headword: κατακαίω
  rank: 2306
  partOfSpeech: verb
  senses:
    - brûler entièrement, consumer
- headword: ἀποσπάω
  rank: 2308
  partOfSpeech: verb
  senses:
    - arracher, séparer
- headword: διαφορέω
  rank: 2309
  partOfSpeech: verb
  senses:
    - disperser, piller
    - dissiper par la transpiration
  descendants: [diaphorèse]
- headword: κομιδῇ
  rank: 2311
  partOfSpeech: adverb
  senses:
    - tout à fait, parfaitement
- headword: παντοδαπός
  rank: 2313
  partOfSpeech: adjective
  principalParts: παντοδαπή, παντοδαπόν
  senses:
    - de toute sorte, varié
- headword: ἀηδής
  rank: 2315
  partOfSpeech: adjective
  principalParts: ἀηδές
  senses:
    - désagréable, déplaisant
- headword: διίστημι
  rank: 2317
  partOfSpeech: verb
  senses:
    - séparer, écarter
    - être distant, différer (au moyen)
- headword: ὄις
  rank: 2322
  partOfSpeech: noun
  gender: feminine
  principalParts: οἰός
  senses:
    - brebis, mouton
- headword: ἔμφυτος
  rank: 2325
  partOfSpeech: adjective
  principalParts: ἔμφυτον
  senses:
    - inné, naturel
  descendants: [enter]
- headword: ἐκκόπτω
  rank: 2326
  partOfSpeech: verb
  senses:
    - couper, abattre
    - retrancher
- headword: ἀναμένω
  rank: 2329
  partOfSpeech: verb
  senses:
    - attendre
- headword: συκοφαντέω
  rank: 2330
  partOfSpeech: verb
  senses:
    - accuser faussement, calomnier
- headword: ἐξαποστέλλω
  rank: 2331
  partOfSpeech: verb
  senses:
    - envoyer, renvoyer
- headword: ἀχεύω
  rank: 2332
  partOfSpeech: verb
  senses:
    - être affligé, souffrir
- headword: ἐξαίρετος
  rank: 2334
  partOfSpeech: adjective
  principalParts: ἐξαίρετον
  morphology: { corpusLemma: ἐξαιρετός }
  senses:
    - mis à part, choisi
    - exceptionnel
- headword: δειλία
  rank: 2336
  partOfSpeech: noun
  gender: feminine
  principalParts: δειλίας
  senses:
    - lâcheté
- headword: γεωργός
  rank: 2337
  partOfSpeech: noun
  gender: masculine
  principalParts: γεωργοῦ
  senses:
    - cultivateur, paysan
  descendants: [géorgique]
- headword: ταπεινόω
  rank: 2338
  partOfSpeech: verb
  senses:
    - abaisser, humilier
- headword: ὁρατός
  rank: 2339
  partOfSpeech: adjective
  principalParts: ὁρατή, ὁρατόν
  senses:
    - visible
- headword: εὕρεσις
  rank: 2340
  partOfSpeech: noun
  gender: feminine
  principalParts: εὑρέσεως
  senses:
    - découverte, invention
- headword: ἄλφιτον
  rank: 2341
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀλφίτου
  senses:
    - farine d'orge
- headword: σφαιροειδής
  rank: 2346
  partOfSpeech: adjective
  principalParts: σφαιροειδές
  senses:
    - sphérique
  descendants: [sphéroïde]
- headword: ὑδατώδης
  rank: 2347
  partOfSpeech: adjective
  principalParts: ὑδατῶδες
  senses:
    - aqueux
- headword: θέαμα
  rank: 2348
  partOfSpeech: noun
  gender: neuter
  principalParts: θεάματος
  senses:
    - spectacle
- headword: ἐξαρκέω
  rank: 2349
  partOfSpeech: verb
  senses:
    - suffire
- headword: ἐπιλανθάνομαι
  rank: 2350
  partOfSpeech: verb
  morphology: { corpusLemma: ἐπιλανθάνω }
  senses:
    - oublier
- headword: ἔνδοθεν
  rank: 2357
  partOfSpeech: adverb
  senses:
    - de l'intérieur
    - au-dedans
- headword: ἐμπίμπρημι
  rank: 2367
  partOfSpeech: verb
  senses:
    - incendier, brûler
- headword: διαχωρέω
  rank: 2369
  partOfSpeech: verb
  senses:
    - passer à travers
    - être évacué
- headword: ἀπογιγνώσκω
  rank: 2380
  partOfSpeech: verb
  senses:
    - renoncer à, désespérer de
    - acquitter
- headword: ἀπώλεια
  rank: 2384
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπωλείας
  senses:
    - perte, ruine
- headword: οὐδέπω
  rank: 2386
  partOfSpeech: adverb
  senses:
    - pas encore
- headword: ὑπεροράω
  rank: 2387
  partOfSpeech: verb
  senses:
    - dédaigner, mépriser
- headword: πόρω
  rank: 2388
  partOfSpeech: verb
  senses:
    - procurer, donner (à l'aoriste ἔπορον)
    - être fixé par le destin (au parfait passif)
- headword: τῇδε
  rank: 2389
  partOfSpeech: adverb
  senses:
    - ici, par ici
    - de cette manière
- headword: ἐμβαίνω
  rank: 2393
  partOfSpeech: verb
  senses:
    - entrer dans, s'embarquer
- headword: συντείνω
  rank: 2396
  partOfSpeech: verb
  senses:
    - tendre avec effort
    - tendre à, viser à
- headword: δυσμενής
  rank: 2399
  partOfSpeech: adjective
  principalParts: δυσμενές
  senses:
    - hostile, malveillant
- headword: ἐνδέω
  rank: 2400
  partOfSpeech: verb
  senses:
    - manquer de, faire défaut
- headword: προγιγνώσκω
  rank: 2402
  partOfSpeech: verb
  senses:
    - connaître d'avance, prévoir
  descendants: [pronostic]
- headword: ἐπεξέρχομαι
  rank: 2403
  partOfSpeech: verb
  senses:
    - faire une sortie contre
    - poursuivre en justice
    - exposer en détail
- headword: ἄντικρυς
  rank: 2406
  partOfSpeech: adverb
  senses:
    - tout droit
    - ouvertement
    - en face
- headword: περιουσία
  rank: 2407
  partOfSpeech: noun
  gender: feminine
  principalParts: περιουσίας
  senses:
    - abondance, surplus
    - fortune
- headword: κρίσιμος
  rank: 2408
  partOfSpeech: adjective
  principalParts: κρίσιμον
  senses:
    - décisif, critique
- headword: αὔριον
  rank: 2410
  partOfSpeech: adverb
  senses:
    - demain
- headword: ζημιόω
  rank: 2414
  partOfSpeech: verb
  senses:
    - punir, frapper d'une amende
    - causer du tort
- headword: ἐκκλίνω
  rank: 2415
  partOfSpeech: verb
  senses:
    - se détourner, dévier
    - éviter
