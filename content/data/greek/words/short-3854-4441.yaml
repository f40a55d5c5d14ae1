- headword: ὄχημα
  rank: 3854
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀχήματος
  senses:
    - véhicule, char
- headword: ἐνεδρεύω
  rank: 4260
  partOfSpeech: verb
  senses:
    - tendre une embuscade, guetter
- headword: συνανατέλλω
  rank: 4261
  partOfSpeech: verb
  senses:
    - se lever en même temps (en parlant d'un astre)
- headword: μεταστρέφω
  rank: 4263
  partOfSpeech: verb
  senses:
    - retourner, changer
- headword: ἐπίσχεσις
  rank: 4265
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπισχέσεως
  senses:
    - arrêt, rétention
- headword: ἀχρεῖος
  rank: 4266
  partOfSpeech: adjective
  principalParts: ἀχρεία, ἀχρεῖον
  senses:
    - inutile, bon à rien
- headword: ξυνός
  rank: 4268
  partOfSpeech: adjective
  principalParts: ξυνή, ξυνόν
  senses:
    - commun, public
- headword: ὀλιγοχρόνιος
  rank: 4269
  partOfSpeech: adjective
  principalParts: ὀλιγοχρόνιον
  senses:
    - de courte durée
- headword: διασκοπέω
  rank: 4276
  partOfSpeech: verb
  senses:
    - examiner en détail
- headword: βλέμμα
  rank: 4277
  partOfSpeech: noun
  gender: neuter
  principalParts: βλέμματος
  senses:
    - regard
- headword: ὑστερέω
  rank: 4279
  partOfSpeech: verb
  senses:
    - être en retard
    - manquer de, être inférieur
- headword: ὑποστροφή
  rank: 4280
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑποστροφῆς
  senses:
    - retour
    - rechute
- headword: νωθρός
  rank: 4281
  partOfSpeech: adjective
  principalParts: νωθρά, νωθρόν
  senses:
    - lent, engourdi
- headword: ἔνστασις
  rank: 4283
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐνστάσεως
  senses:
    - objection
    - obstacle
- headword: συνέπομαι
  rank: 4292
  partOfSpeech: verb
  senses:
    - suivre, accompagner
- headword: πλάγιον
  rank: 4293
  partOfSpeech: noun
  gender: neuter
  principalParts: πλαγίου
  senses:
    - côté, flanc
- headword: ἐκκρούω
  rank: 4296
  partOfSpeech: verb
  senses:
    - faire sortir en frappant, repousser
    - ajourner
- headword: σίγμα
  rank: 4297
  partOfSpeech: noun
  gender: neuter
  senses:
    - sigma (nom de la lettre σ)
  descendants: [sigma, sigmoïde]
- headword: γλαυκῶπις
  rank: 4298
  partOfSpeech: adjective
  principalParts: γλαυκώπιδος
  senses:
    - aux yeux brillants, aux yeux pers (épithète d'Athéna)
- headword: ἀνακράζω
  rank: 4299
  partOfSpeech: verb
  senses:
    - pousser un cri, s'écrier
- headword: βαιός
  rank: 4300
  partOfSpeech: adjective
  principalParts: βαιά, βαιόν
  senses:
    - petit, faible
- headword: εὐδία
  rank: 4301
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐδίας
  senses:
    - beau temps
    - calme
- headword: καταρρήγνυμι
  rank: 4302
  partOfSpeech: verb
  senses:
    - briser, déchirer
    - s'abattre, éclater (au passif)
- headword: δήποτε
  rank: 4303
  partOfSpeech: adverb
  senses:
    - un jour, jadis
    - donc (dans une question)
- headword: ἀνασκευάζω
  rank: 4304
  partOfSpeech: verb
  senses:
    - réfuter, renverser
    - plier bagage
- headword: προστρέχω
  rank: 4306
  partOfSpeech: verb
  senses:
    - accourir
- headword: προήκω
  rank: 4307
  partOfSpeech: verb
  senses:
    - être avancé, s'être avancé
- headword: ἔναγχος
  rank: 4308
  partOfSpeech: adverb
  senses:
    - récemment
- headword: διαπέμπω
  rank: 4309
  partOfSpeech: verb
  senses:
    - envoyer de divers côtés
    - transmettre
- headword: συναγωνίζομαι
  rank: 4310
  partOfSpeech: verb
  senses:
    - combattre avec, aider
- headword: μετόπωρον
  rank: 4312
  partOfSpeech: noun
  gender: neuter
  principalParts: μετοπώρου
  senses:
    - automne
- headword: ᾠοτοκέω
  rank: 4315
  partOfSpeech: verb
  senses:
    - pondre des œufs
- headword: τυτθός
  rank: 4317
  partOfSpeech: adjective
  principalParts: τυτθόν
  senses:
    - petit, tout jeune
- headword: διατρέχω
  rank: 4320
  partOfSpeech: verb
  senses:
    - traverser en courant, parcourir
- headword: ποίμνη
  rank: 4322
  partOfSpeech: noun
  gender: feminine
  principalParts: ποίμνης
  senses:
    - troupeau
- headword: ἀδελφιδοῦς
  rank: 4329
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀδελφιδοῦ
  morphology: { corpusLemma: ἀδελφιδέος }
  senses:
    - neveu
- headword: τρυγών
  rank: 4330
  partOfSpeech: noun
  gender: feminine
  principalParts: τρυγόνος
  senses:
    - tourterelle
    - pastenague (raie)
- headword: καταχρίω
  rank: 4333
  partOfSpeech: verb
  senses:
    - enduire, oindre
- headword: ἐξομολογέομαι
  rank: 4335
  partOfSpeech: verb
  senses:
    - avouer, confesser
    - louer, rendre grâce
- headword: ἀνδροφόνος
  rank: 4336
  partOfSpeech: adjective
  principalParts: ἀνδροφόνον
  senses:
    - meurtrier, tueur d'hommes
- headword: ἔρρω
  rank: 4337
  partOfSpeech: verb
  senses:
    - aller à sa perte, disparaître
    - s'en aller péniblement
- headword: στονόεις
  rank: 4339
  partOfSpeech: adjective
  principalParts: στονόεσσα, στονόεν
  senses:
    - qui fait gémir
    - plaintif
- headword: συγκαλέω
  rank: 4343
  partOfSpeech: verb
  senses:
    - convoquer, réunir
- headword: ὕπειμι
  rank: 4344
  partOfSpeech: verb
  senses:
    - être dessous, être à la base
- headword: θραύω
  rank: 4348
  partOfSpeech: verb
  senses:
    - briser, broyer
- headword: ἀφθονία
  rank: 4351
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφθονίας
  senses:
    - abondance
- headword: εὐσχήμων
  rank: 4352
  partOfSpeech: adjective
  principalParts: εὔσχημον
  senses:
    - décent, distingué
- headword: καταναγκάζω
  rank: 4353
  partOfSpeech: verb
  senses:
    - contraindre
    - remettre en place de force
- headword: προμήκης
  rank: 4354
  partOfSpeech: adjective
  principalParts: πρόμηκες
  senses:
    - allongé, oblong
- headword: κατισχύω
  rank: 4355
  partOfSpeech: verb
  senses:
    - l'emporter sur
    - fortifier
- headword: ὀρθότης
  rank: 4357
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀρθότητος
  senses:
    - justesse, rectitude
- headword: πόρρω
  rank: 4358
  partOfSpeech: adverb
  senses:
    - loin
    - en avant
- headword: σμύρνη
  rank: 4359
  partOfSpeech: noun
  gender: feminine
  principalParts: σμύρνης
  senses:
    - myrrhe
- headword: ῥᾳστώνη
  rank: 4360
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥᾳστώνης
  senses:
    - facilité
    - repos, soulagement
    - indolence
- headword: ἀρσενικός
  rank: 4362
  partOfSpeech: adjective
  principalParts: ἀρσενική, ἀρσενικόν
  senses:
    - mâle, masculin
- headword: φέρτατος
  rank: 4364
  partOfSpeech: adjective
  principalParts: φερτάτη, φέρτατον
  senses:
    - le meilleur, le plus fort
- headword: ἀέναος
  rank: 4366
  partOfSpeech: adjective
  principalParts: ἀέναον
  senses:
    - intarissable, éternel
- headword: ὑποφαίνω
  rank: 4368
  partOfSpeech: verb
  senses:
    - laisser entrevoir
    - commencer à paraître
- headword: παρατρέχω
  rank: 4370
  partOfSpeech: verb
  senses:
    - passer en courant, dépasser
    - omettre
- headword: διαρρήδην
  rank: 4372
  partOfSpeech: adverb
  senses:
    - expressément, en termes précis
- headword: δείλαιος
  rank: 4373
  partOfSpeech: adjective
  principalParts: δειλαία, δείλαιον
  senses:
    - malheureux, misérable
- headword: ἀφηγέομαι
  rank: 4376
  partOfSpeech: verb
  senses:
    - raconter
    - conduire, marcher en tête
- headword: ἀποχέω
  rank: 4377
  partOfSpeech: verb
  senses:
    - verser, répandre
- headword: ἐπιπολύ
  rank: 4380
  partOfSpeech: adverb
  senses:
    - en grande partie, généralement
    - longtemps
- headword: εὔχρηστος
  rank: 4381
  partOfSpeech: adjective
  principalParts: εὔχρηστον
  senses:
    - utile, commode
- headword: ἐπίτασις
  rank: 4383
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτάσεως
  senses:
    - tension, intensification
  descendants: [épitase]
- headword: φρενιτικός
  rank: 4384
  partOfSpeech: adjective
  principalParts: φρενιτική, φρενιτικόν
  senses:
    - atteint de délire
  descendants: [frénétique]
- headword: μετάγω
  rank: 4386
  partOfSpeech: verb
  senses:
    - transporter, déplacer
- headword: γεωμετρικός
  rank: 4387
  partOfSpeech: adjective
  principalParts: γεωμετρική, γεωμετρικόν
  senses:
    - géométrique
    - habile en géométrie
  descendants: [géométrique]
- headword: διάλειμμα
  rank: 4388
  partOfSpeech: noun
  gender: neuter
  principalParts: διαλείμματος
  senses:
    - intervalle, pause
- headword: κατηγορικός
  rank: 4390
  partOfSpeech: adjective
  principalParts: κατηγορική, κατηγορικόν
  senses:
    - affirmatif
    - accusateur
  descendants: [catégorique]
- headword: ζῳοτόκος
  rank: 4391
  partOfSpeech: adjective
  principalParts: ζῳοτόκον
  senses:
    - vivipare
- headword: θέλγω
  rank: 4393
  partOfSpeech: verb
  senses:
    - charmer, ensorceler
- headword: νεμεσάω
  rank: 4394
  partOfSpeech: verb
  senses:
    - s'indigner
- headword: κατακρύπτω
  rank: 4397
  partOfSpeech: verb
  senses:
    - cacher, dissimuler
- headword: ἐπεύχομαι
  rank: 4399
  partOfSpeech: verb
  senses:
    - prier, souhaiter
    - se vanter
- headword: ἐμφορέω
  rank: 4400
  partOfSpeech: verb
  senses:
    - porter dans, verser
    - se gorger de (au moyen)
- headword: ἄφυκτος
  rank: 4401
  partOfSpeech: adjective
  principalParts: ἄφυκτον
  senses:
    - inévitable
- headword: ἐπίβουλος
  rank: 4402
  partOfSpeech: adjective
  principalParts: ἐπίβουλον
  senses:
    - perfide, qui complote
- headword: θερίζω
  rank: 4403
  partOfSpeech: verb
  senses:
    - moissonner
- headword: ἀναστομόω
  rank: 4405
  partOfSpeech: verb
  senses:
    - ouvrir, déboucher
  descendants: [anastomose]
- headword: παρρησιάζομαι
  rank: 4410
  partOfSpeech: verb
  senses:
    - parler franchement
- headword: ἀκώλυτος
  rank: 4411
  partOfSpeech: adjective
  principalParts: ἀκώλυτον
  senses:
    - libre, sans obstacle
- headword: ἀναζεύγνυμι
  rank: 4412
  partOfSpeech: verb
  senses:
    - lever le camp
- headword: καταδιώκω
  rank: 4413
  partOfSpeech: verb
  senses:
    - poursuivre
- headword: ἀνάδοσις
  rank: 4415
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναδόσεως
  senses:
    - distribution (des aliments dans le corps)
    - jaillissement
- headword: πολυπλασιάζω
  rank: 4416
  partOfSpeech: verb
  senses:
    - multiplier
- headword: χλαῖνα
  rank: 4419
  partOfSpeech: noun
  gender: feminine
  principalParts: χλαίνης
  senses:
    - manteau de laine
    - couverture
- headword: αὐλίζομαι
  rank: 4423
  partOfSpeech: verb
  senses:
    - camper, passer la nuit
- headword: ἐνιαύσιος
  rank: 4424
  partOfSpeech: adjective
  principalParts: ἐνιαυσία, ἐνιαύσιον
  senses:
    - annuel
    - âgé d'un an
- headword: ἐπίκουρος
  rank: 4425
  partOfSpeech: adjective
  principalParts: ἐπίκουρον
  senses:
    - secourable, allié
    - mercenaire (comme nom)
- headword: ἐφικνέομαι
  rank: 4426
  partOfSpeech: verb
  senses:
    - atteindre, parvenir à
- headword: ἐμπορία
  rank: 4427
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμπορίας
  senses:
    - commerce maritime, négoce
- headword: χειμάζω
  rank: 4430
  partOfSpeech: verb
  senses:
    - passer l'hiver
    - être battu par la tempête (au passif)
- headword: ἐπιστατέω
  rank: 4431
  partOfSpeech: verb
  senses:
    - diriger, présider
- headword: μάγος
  rank: 4433
  partOfSpeech: noun
  gender: masculine
  principalParts: μάγου
  senses:
    - mage, prêtre perse
    - magicien
  descendants: [mage, magie]
- headword: σκῶμμα
  rank: 4436
  partOfSpeech: noun
  gender: neuter
  principalParts: σκώμματος
  senses:
    - raillerie, plaisanterie
- headword: ἄσαρκος
  rank: 4438
  partOfSpeech: adjective
  principalParts: ἄσαρκον
  senses:
    - décharné, maigre
- headword: διαλανθάνω
  rank: 4440
  partOfSpeech: verb
  senses:
    - passer inaperçu, échapper à
- headword: δεόντως
  rank: 4441
  partOfSpeech: adverb
  senses:
    - comme il faut
