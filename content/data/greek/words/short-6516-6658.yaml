- headword: ἐπιβοάω
  rank: 6516
  partOfSpeech: verb
  senses:
    - appeler à grands cris, invoquer
- headword: ἐρατεινός
  rank: 6519
  partOfSpeech: adjective
  principalParts: ἐρατεινή, ἐρατεινόν
  senses:
    - aimable, charmant
- headword: ἀποτρίβω
  rank: 6524
  partOfSpeech: verb
  senses:
    - user en frottant
    - se débarrasser de (au moyen)
- headword: κατήφεια
  rank: 6526
  partOfSpeech: noun
  gender: feminine
  principalParts: κατηφείας
  senses:
    - abattement, honte
- headword: πυρσός
  rank: 6527
  partOfSpeech: noun
  gender: masculine
  principalParts: πυρσοῦ
  senses:
    - torche, signal de feu
- headword: περιτρέχω
  rank: 6528
  partOfSpeech: verb
  senses:
    - courir autour
- headword: ὄχθος
  rank: 6530
  partOfSpeech: noun
  gender: masculine
  principalParts: ὄχθου
  senses:
    - colline, tertre
- headword: εὐαγής
  rank: 6531
  partOfSpeech: adjective
  principalParts: εὐαγές
  senses:
    - pur, saint
    - brillant (homonyme)
- headword: σφετερίζω
  rank: 6532
  partOfSpeech: verb
  senses:
    - s'approprier
- headword: συμπέμπω
  rank: 6533
  partOfSpeech: verb
  senses:
    - envoyer avec
- headword: εὔελπις
  rank: 6535
  partOfSpeech: adjective
  principalParts: εὔελπι
  senses:
    - plein d'espoir
- headword: πρόσπολος
  rank: 6536
  partOfSpeech: noun
  gender: common
  principalParts: προσπόλου
  senses:
    - serviteur, servante
- headword: ἀναζέω
  rank: 6539
  partOfSpeech: verb
  senses:
    - bouillonner, faire bouillir
- headword: ὀκλάζω
  rank: 6540
  partOfSpeech: verb
  senses:
    - s'accroupir, plier les genoux
- headword: ἀποκληρόω
  rank: 6541
  partOfSpeech: verb
  senses:
    - tirer au sort, attribuer par le sort
- headword: δυσκολαίνω
  rank: 6543
  partOfSpeech: verb
  senses:
    - être de mauvaise humeur
- headword: ὁμίχλη
  rank: 6544
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμίχλης
  senses:
    - brouillard, brume
- headword: ἀμπελουργός
  rank: 6545
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀμπελουργοῦ
  senses:
    - vigneron
- headword: ὁμοθυμαδόν
  rank: 6546
  partOfSpeech: adverb
  senses:
    - d'un commun accord
- headword: τοιουτότροπος
  rank: 6548
  partOfSpeech: adjective
  principalParts: τοιουτότροπον
  senses:
    - de cette sorte
- headword: πυώδης
  rank: 6550
  partOfSpeech: adjective
  principalParts: πυῶδες
  senses:
    - purulent
- headword: παχύτης
  rank: 6551
  partOfSpeech: noun
  gender: feminine
  principalParts: παχύτητος
  senses:
    - épaisseur
- headword: λειποθυμία
  rank: 6552
  partOfSpeech: noun
  gender: feminine
  principalParts: λειποθυμίας
  senses:
    - évanouissement
  descendants: [lipothymie]
- headword: καθαρότης
  rank: 6553
  partOfSpeech: noun
  gender: feminine
  principalParts: καθαρότητος
  senses:
    - pureté
- headword: ποδάγρα
  rank: 6554
  partOfSpeech: noun
  gender: feminine
  principalParts: ποδάγρας
  senses:
    - goutte (maladie du pied)
    - piège
  descendants: [podagre]
- headword: δίεσις
  rank: 6556
  partOfSpeech: noun
  gender: feminine
  principalParts: διέσεως
  senses:
    - petit intervalle musical, quart de ton
  descendants: [dièse]
- headword: σύγκρασις
  rank: 6557
  partOfSpeech: noun
  gender: feminine
  principalParts: συγκράσεως
  senses:
    - mélange
  descendants: [idiosyncrasie]
- headword: κυΐσκομαι
  rank: 6558
  partOfSpeech: verb
  morphology: { corpusLemma: κυίσκομαι }
  senses:
    - concevoir, devenir enceinte
- headword: προωθέω
  rank: 6559
  partOfSpeech: verb
  senses:
    - pousser en avant
- headword: διάταξις
  rank: 6561
  partOfSpeech: noun
  gender: feminine
  principalParts: διατάξεως
  senses:
    - disposition, organisation
    - ordonnance
- headword: προσπλέω
  rank: 6562
  partOfSpeech: verb
  senses:
    - naviguer vers
- headword: ἐλλόγιμος
  rank: 6563
  partOfSpeech: adjective
  principalParts: ἐλλόγιμον
  senses:
    - renommé, considéré
- headword: ἀποκηρύσσω
  rank: 6564
  partOfSpeech: verb
  senses:
    - renier publiquement, déshériter
    - vendre à la criée
- headword: ἀθεότης
  rank: 6565
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀθεότητος
  senses:
    - impiété, athéisme
- headword: μερισμός
  rank: 6566
  partOfSpeech: noun
  gender: masculine
  principalParts: μερισμοῦ
  senses:
    - partage, division
  descendants: [mérisme]
- headword: συγκινέω
  rank: 6567
  partOfSpeech: verb
  senses:
    - mouvoir ensemble, agiter
- headword: παραμέση
  rank: 6568
  partOfSpeech: noun
  gender: feminine
  principalParts: παραμέσης
  senses:
    - paramèse, corde voisine de celle du milieu
- headword: κοιλάς
  rank: 6569
  partOfSpeech: noun
  gender: feminine
  principalParts: κοιλάδος
  senses:
    - vallée, creux
- headword: θεμελιόω
  rank: 6570
  partOfSpeech: verb
  senses:
    - fonder, poser les fondations
- headword: θᾶκος
  rank: 6575
  partOfSpeech: noun
  gender: masculine
  principalParts: θάκου
  senses:
    - siège
- headword: ἄελλα
  rank: 6576
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀέλλης
  senses:
    - tempête, tourbillon
- headword: θάμβος
  rank: 6578
  partOfSpeech: noun
  gender: neuter
  principalParts: θάμβους
  senses:
    - stupeur, effroi
- headword: ἀπήνη
  rank: 6580
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπήνης
  senses:
    - chariot à quatre roues
- headword: δηϊοτής
  rank: 6581
  partOfSpeech: noun
  gender: feminine
  principalParts: δηϊοτῆτος
  senses:
    - combat, carnage
- headword: ναυτιλία
  rank: 6582
  partOfSpeech: noun
  gender: feminine
  principalParts: ναυτιλίας
  senses:
    - navigation
- headword: βροντάω
  rank: 6585
  partOfSpeech: verb
  senses:
    - tonner
- headword: προχέω
  rank: 6588
  partOfSpeech: verb
  senses:
    - verser, répandre
- headword: ἐκπρεπής
  rank: 6589
  partOfSpeech: adjective
  principalParts: ἐκπρεπές
  senses:
    - remarquable, éminent
- headword: παροίχομαι
  rank: 6590
  partOfSpeech: verb
  senses:
    - être passé, s'être écoulé
- headword: πυρκαιά
  rank: 6591
  partOfSpeech: noun
  gender: feminine
  principalParts: πυρκαιᾶς
  senses:
    - bûcher
    - incendie
- headword: ἐπεμβαίνω
  rank: 6592
  partOfSpeech: verb
  senses:
    - monter sur
    - piétiner, insulter
- headword: αἴσιος
  rank: 6593
  partOfSpeech: adjective
  principalParts: αἴσιον
  senses:
    - de bon augure, favorable
- headword: εὐθηνέω
  rank: 6594
  partOfSpeech: verb
  senses:
    - prospérer, être florissant
- headword: δειμαίνω
  rank: 6595
  partOfSpeech: verb
  senses:
    - avoir peur, craindre
- headword: ποδαπός
  rank: 6596
  partOfSpeech: adjective
  principalParts: ποδαπή, ποδαπόν
  senses:
    - de quel pays ?
    - de quelle sorte ?
- headword: πτερόω
  rank: 6597
  partOfSpeech: verb
  senses:
    - donner des ailes
- headword: ἐπικουφίζω
  rank: 6598
  partOfSpeech: verb
  senses:
    - alléger, soulager
- headword: συναίρω
  rank: 6599
  partOfSpeech: verb
  senses:
    - soulever ensemble
    - prendre part à, aider (au moyen)
- headword: λαθραῖος
  rank: 6600
  partOfSpeech: adjective
  principalParts: λαθραία, λαθραῖον
  senses:
    - secret, clandestin
- headword: εὐπραξία
  rank: 6601
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐπραξίας
  senses:
    - succès, bonheur
    - bonne conduite
- headword: περιρρήγνυμι
  rank: 6602
  partOfSpeech: verb
  senses:
    - déchirer tout autour, arracher
- headword: ἔμπυρος
  rank: 6603
  partOfSpeech: adjective
  principalParts: ἔμπυρον
  senses:
    - enflammé, brûlant
- headword: σίνος
  rank: 6604
  partOfSpeech: noun
  gender: neuter
  principalParts: σίνους
  senses:
    - dommage, lésion
- headword: συγχαίρω
  rank: 6605
  partOfSpeech: verb
  senses:
    - se réjouir avec, féliciter
- headword: ἐναγώνιος
  rank: 6607
  partOfSpeech: adjective
  principalParts: ἐναγώνιον
  senses:
    - qui concerne les concours
    - combatif, véhément
- headword: ἀδόκητος
  rank: 6608
  partOfSpeech: adjective
  principalParts: ἀδόκητον
  senses:
    - inattendu
- headword: ἀνακύπτω
  rank: 6609
  partOfSpeech: verb
  senses:
    - relever la tête, émerger
- headword: ὑπνώδης
  rank: 6610
  partOfSpeech: adjective
  principalParts: ὑπνῶδες
  senses:
    - somnolent
- headword: παραρρέω
  rank: 6613
  partOfSpeech: verb
  senses:
    - couler le long de
    - glisser, s'échapper
- headword: προτεραῖος
  rank: 6614
  partOfSpeech: adjective
  principalParts: προτεραία, προτεραῖον
  senses:
    - de la veille
- headword: καταπονέω
  rank: 6616
  partOfSpeech: verb
  senses:
    - épuiser, accabler
- headword: συναποθνῄσκω
  rank: 6618
  partOfSpeech: verb
  senses:
    - mourir avec
- headword: γυμνασία
  rank: 6620
  partOfSpeech: noun
  gender: feminine
  principalParts: γυμνασίας
  senses:
    - exercice, entraînement
- headword: ἕωλος
  rank: 6621
  partOfSpeech: adjective
  principalParts: ἕωλον
  senses:
    - de la veille, rassis
    - périmé
- headword: τήρησις
  rank: 6622
  partOfSpeech: noun
  gender: feminine
  principalParts: τηρήσεως
  senses:
    - garde, conservation
    - observation
- headword: χρηματισμός
  rank: 6623
  partOfSpeech: noun
  gender: masculine
  principalParts: χρηματισμοῦ
  senses:
    - gain, activité lucrative
    - audience
    - réponse d'un oracle
- headword: ἐπιβάτης
  rank: 6624
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐπιβάτου
  senses:
    - soldat de marine
    - passager
- headword: ἐναντιότης
  rank: 6625
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐναντιότητος
  senses:
    - opposition, contrariété
- headword: ἀκλινής
  rank: 6626
  partOfSpeech: adjective
  principalParts: ἀκλινές
  senses:
    - qui ne penche pas, ferme
- headword: ἐπιχείρησις
  rank: 6627
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιχειρήσεως
  senses:
    - entreprise, attaque
    - argumentation
- headword: συνυφαίνω
  rank: 6628
  partOfSpeech: verb
  senses:
    - tisser ensemble, tramer
- headword: προνομή
  rank: 6629
  partOfSpeech: noun
  gender: feminine
  principalParts: προνομῆς
  senses:
    - fourrage, pillage
    - trompe d'éléphant
- headword: μαλακόστρακος
  rank: 6631
  partOfSpeech: adjective
  principalParts: μαλακόστρακον
  senses:
    - à carapace molle, crustacé
  descendants: [malacostracé]
- headword: σφηνόω
  rank: 6632
  partOfSpeech: verb
  senses:
    - coincer, fixer avec un coin
- headword: κατακολουθέω
  rank: 6635
  partOfSpeech: verb
  senses:
    - suivre, se conformer à
- headword: ἐπικατάρατος
  rank: 6636
  partOfSpeech: adjective
  principalParts: ἐπικατάρατον
  senses:
    - maudit
- headword: εὐοδόω
  rank: 6637
  partOfSpeech: verb
  senses:
    - mettre en bonne voie
    - réussir (au passif)
- headword: ἀνθύπατος
  rank: 6639
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀνθυπάτου
  senses:
    - proconsul
- headword: νημερτής
  rank: 6640
  partOfSpeech: adjective
  principalParts: νημερτές
  senses:
    - véridique, infaillible
- headword: ποιητός
  rank: 6641
  partOfSpeech: adjective
  principalParts: ποιητή, ποιητόν
  senses:
    - fabriqué, bien fait
    - adoptif
- headword: πορσύνω
  rank: 6644
  partOfSpeech: verb
  senses:
    - préparer, procurer
- headword: ἄναυδος
  rank: 6647
  partOfSpeech: adjective
  principalParts: ἄναυδον
  senses:
    - muet, sans voix
- headword: νεικέω
  rank: 6648
  partOfSpeech: verb
  senses:
    - quereller, injurier
- headword: εἰσελαύνω
  rank: 6649
  partOfSpeech: verb
  senses:
    - faire entrer
    - entrer à cheval, entrer en char
- headword: ἀντίον
  rank: 6650
  partOfSpeech: adverb
  senses:
    - en face, contre
- headword: ἀπάγχω
  rank: 6651
  partOfSpeech: verb
  senses:
    - étrangler
    - se pendre (au moyen)
- headword: ἐπίσχω
  rank: 6652
  partOfSpeech: verb
  senses:
    - retenir, arrêter
- headword: δασμός
  rank: 6654
  partOfSpeech: noun
  gender: masculine
  principalParts: δασμοῦ
  senses:
    - tribut, impôt
    - partage
- headword: κυκλέω
  rank: 6657
  partOfSpeech: verb
  senses:
    - faire tourner
    - tourner (au moyen)
- headword: παρατρέπω
  rank: 6658
  partOfSpeech: verb
  senses:
    - détourner, altérer
