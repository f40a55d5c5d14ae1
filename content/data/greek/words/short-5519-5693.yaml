- headword: χειρίζω
  rank: 5519
  partOfSpeech: verb
  senses:
    - manier, administrer
    - opérer
- headword: ὀλιγότης
  rank: 5520
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀλιγότητος
  senses:
    - petit nombre, rareté
- headword: περιεργία
  rank: 5521
  partOfSpeech: noun
  gender: feminine
  principalParts: περιεργίας
  senses:
    - curiosité indiscrète
    - soin excessif
- headword: πιθανότης
  rank: 5523
  partOfSpeech: noun
  gender: feminine
  principalParts: πιθανότητος
  senses:
    - vraisemblance, force de persuasion
- headword: ἐπόγδοος
  rank: 5525
  partOfSpeech: adjective
  principalParts: ἐπόγδοον
  senses:
    - plus grand d'un huitième
- headword: ὁμωνυμία
  rank: 5526
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμωνυμίας
  senses:
    - identité de nom
    - équivoque
  descendants: [homonymie]
- headword: θέσφατος
  rank: 5531
  partOfSpeech: adjective
  principalParts: θέσφατον
  senses:
    - annoncé par les dieux, fixé par le destin
- headword: τέθηπα
  rank: 5532
  partOfSpeech: verb
  senses:
    - être stupéfait
- headword: κομιδή
  rank: 5533
  partOfSpeech: noun
  gender: feminine
  principalParts: κομιδῆς
  senses:
    - transport
    - soin
    - retour, recouvrement
- headword: ἄωρος
  rank: 5536
  partOfSpeech: adjective
  principalParts: ἄωρον
  senses:
    - prématuré, hors de saison
- headword: δαί
  rank: 5539
  partOfSpeech: particle
  senses:
    - donc (dans une question étonnée)
- headword: ἄτεκνος
  rank: 5540
  partOfSpeech: adjective
  principalParts: ἄτεκνον
  senses:
    - sans enfant
- headword: δεσπόζω
  rank: 5542
  partOfSpeech: verb
  senses:
    - être le maître, dominer
- headword: αὐθημερόν
  rank: 5543
  partOfSpeech: adverb
  senses:
    - le jour même
- headword: ἐκτήκω
  rank: 5544
  partOfSpeech: verb
  senses:
    - faire fondre, consumer
- headword: ἐπαείδω
  rank: 5546
  partOfSpeech: verb
  senses:
    - chanter une incantation
    - accompagner d'un chant
- headword: σφραγίζω
  rank: 5548
  partOfSpeech: verb
  senses:
    - sceller, marquer d'un sceau
- headword: συνᾴδω
  rank: 5550
  partOfSpeech: verb
  senses:
    - chanter avec
    - s'accorder avec
- headword: ὁπηνίκα
  rank: 5551
  partOfSpeech: adverb
  senses:
    - au moment où, à quelle heure
- headword: διορύσσω
  rank: 5553
  partOfSpeech: verb
  senses:
    - percer, creuser à travers
- headword: χονδρώδης
  rank: 5554
  partOfSpeech: adjective
  principalParts: χονδρῶδες
  senses:
    - cartilagineux
- headword: ἀσάφεια
  rank: 5555
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσαφείας
  senses:
    - obscurité, manque de clarté
- headword: σωμάτιον
  rank: 5556
  partOfSpeech: noun
  gender: neuter
  principalParts: σωματίου
  senses:
    - petit corps, pauvre corps
- headword: κατασκέπτομαι
  rank: 5557
  partOfSpeech: verb
  senses:
    - observer, explorer
- headword: φυγαδεύω
  rank: 5558
  partOfSpeech: verb
  senses:
    - bannir, exiler
- headword: συβώτης
  rank: 5567
  partOfSpeech: noun
  gender: masculine
  principalParts: συβώτου
  senses:
    - porcher
- headword: νεᾶνις
  rank: 5570
  partOfSpeech: noun
  gender: feminine
  principalParts: νεάνιδος
  senses:
    - jeune fille
- headword: διαπλήσσω
  rank: 5571
  partOfSpeech: verb
  senses:
    - fendre, briser
- headword: κατατρίβω
  rank: 5579
  partOfSpeech: verb
  senses:
    - user, épuiser
- headword: ὑπουργέω
  rank: 5580
  partOfSpeech: verb
  senses:
    - rendre service, aider
- headword: ἀπαρτίζω
  rank: 5581
  partOfSpeech: verb
  senses:
    - achever, compléter
- headword: διαπεράω
  rank: 5582
  partOfSpeech: verb
  senses:
    - traverser
- headword: ἡμερόω
  rank: 5583
  partOfSpeech: verb
  senses:
    - apprivoiser
    - cultiver, civiliser
- headword: ὑπερτίθημι
  rank: 5586
  partOfSpeech: verb
  senses:
    - placer au-dessus
    - remettre à plus tard (au moyen)
- headword: εὐδαιμονίζω
  rank: 5588
  partOfSpeech: verb
  senses:
    - estimer heureux, féliciter
- headword: ἀποπειράομαι
  rank: 5590
  partOfSpeech: verb
  senses:
    - mettre à l'épreuve, essayer
- headword: τρύξ
  rank: 5591
  partOfSpeech: noun
  gender: feminine
  principalParts: τρυγός
  senses:
    - lie
    - vin nouveau
- headword: ἐξεπίτηδες
  rank: 5592
  partOfSpeech: adverb
  senses:
    - exprès, à dessein
- headword: σύντηξις
  rank: 5593
  partOfSpeech: noun
  gender: feminine
  principalParts: συντήξεως
  senses:
    - fonte
    - dépérissement
- headword: πλειστάκις
  rank: 5594
  partOfSpeech: adverb
  senses:
    - très souvent, le plus souvent
- headword: καταμαρτυρέω
  rank: 5595
  partOfSpeech: verb
  senses:
    - témoigner contre
- headword: ὀκτακόσιοι
  rank: 5596
  partOfSpeech: numeral
  senses:
    - huit cents
- headword: ἔμμετρος
  rank: 5597
  partOfSpeech: adjective
  principalParts: ἔμμετρον
  senses:
    - mesuré
    - en vers
- headword: γεννητός
  rank: 5598
  partOfSpeech: adjective
  principalParts: γεννητή, γεννητόν
  senses:
    - engendré, mortel
- headword: πρακτός
  rank: 5599
  partOfSpeech: adjective
  principalParts: πρακτή, πρακτόν
  senses:
    - faisable, qui relève de l'action
- headword: ἀφθαρσία
  rank: 5602
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφθαρσίας
  senses:
    - incorruptibilité, immortalité
- headword: ἱερουργία
  rank: 5603
  partOfSpeech: noun
  gender: feminine
  principalParts: ἱερουργίας
  senses:
    - cérémonie sacrée, sacrifice
- headword: μειλίχιος
  rank: 5608
  partOfSpeech: adjective
  principalParts: μειλιχία, μειλίχιον
  senses:
    - doux, apaisant
- headword: παραμείβω
  rank: 5609
  partOfSpeech: verb
  senses:
    - passer devant, dépasser
- headword: μετέπειτα
  rank: 5612
  partOfSpeech: adverb
  senses:
    - ensuite, plus tard
- headword: διαμετρέω
  rank: 5614
  partOfSpeech: verb
  senses:
    - mesurer, répartir
    - être diamétralement opposé
- headword: τεκταίνομαι
  rank: 5616
  partOfSpeech: verb
  senses:
    - construire, fabriquer
    - machiner
- headword: μόθος
  rank: 5617
  partOfSpeech: noun
  gender: masculine
  principalParts: μόθου
  senses:
    - tumulte du combat
- headword: διανομή
  rank: 5620
  partOfSpeech: noun
  gender: feminine
  principalParts: διανομῆς
  senses:
    - distribution, partage
- headword: εὐδοξία
  rank: 5621
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐδοξίας
  senses:
    - bonne réputation, gloire
- headword: ἑταιρεία
  rank: 5622
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑταιρείας
  senses:
    - association, groupe politique
    - camaraderie
  descendants: [hétairie]
- headword: βάναυσος
  rank: 5624
  partOfSpeech: adjective
  principalParts: βάναυσον
  senses:
    - d'artisan, manuel
    - vulgaire
- headword: οἰκονομέω
  rank: 5625
  partOfSpeech: verb
  senses:
    - administrer, gérer une maison
- headword: καθαρεύω
  rank: 5627
  partOfSpeech: verb
  senses:
    - être pur
- headword: δημαγωγέω
  rank: 5628
  partOfSpeech: verb
  senses:
    - conduire le peuple
    - flatter le peuple
- headword: μεγαλοπρέπεια
  rank: 5629
  partOfSpeech: noun
  gender: feminine
  principalParts: μεγαλοπρεπείας
  senses:
    - magnificence
- headword: οἰνώδης
  rank: 5630
  partOfSpeech: adjective
  principalParts: οἰνῶδες
  senses:
    - vineux
- headword: διεκπίπτω
  rank: 5631
  partOfSpeech: verb
  morphology: { corpusLemma: διεκπίτνω }
  senses:
    - s'échapper à travers
- headword: εὐμεγέθης
  rank: 5632
  partOfSpeech: adjective
  principalParts: εὐμέγεθες
  senses:
    - de belle taille, grand
- headword: ῥωμαλέος
  rank: 5633
  partOfSpeech: adjective
  principalParts: ῥωμαλέα, ῥωμαλέον
  senses:
    - robuste, fort
- headword: ὑστερίζω
  rank: 5635
  partOfSpeech: verb
  senses:
    - arriver trop tard, rester en arrière
- headword: ἄμυνα
  rank: 5637
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμύνης
  senses:
    - défense
    - vengeance
- headword: πληθωρικός
  rank: 5638
  partOfSpeech: adjective
  principalParts: πληθωρική, πληθωρικόν
  senses:
    - qui a un excès d'humeurs
  descendants: [pléthorique]
- headword: δατέομαι
  rank: 5641
  partOfSpeech: verb
  senses:
    - partager, se partager
- headword: ἑκάς
  rank: 5642
  partOfSpeech: adverb
  senses:
    - loin
- headword: κνῖσα
  rank: 5644
  partOfSpeech: noun
  gender: feminine
  principalParts: κνίσης
  senses:
    - fumet des viandes rôties
    - graisse
- headword: σκόλοψ
  rank: 5648
  partOfSpeech: noun
  gender: masculine
  principalParts: σκόλοπος
  senses:
    - pieu
    - écharde
- headword: ἐπερείδω
  rank: 5649
  partOfSpeech: verb
  senses:
    - appuyer sur
- headword: ἀντικρύ
  rank: 5650
  partOfSpeech: adverb
  senses:
    - en face
    - de part en part
- headword: μύρομαι
  rank: 5651
  partOfSpeech: verb
  morphology: { corpusLemma: μύρω }
  senses:
    - pleurer, fondre en larmes
- headword: καταφλέγω
  rank: 5655
  partOfSpeech: verb
  senses:
    - brûler, consumer
- headword: δυσφορέω
  rank: 5658
  partOfSpeech: verb
  senses:
    - supporter avec peine, être mal à l'aise
- headword: ὤνιος
  rank: 5659
  partOfSpeech: adjective
  principalParts: ὤνιον
  senses:
    - à vendre
    - marchandises (au neutre pluriel)
- headword: ἀναπτύσσω
  rank: 5660
  partOfSpeech: verb
  senses:
    - déplier, dérouler
    - dévoiler
- headword: ἐξανθέω
  rank: 5661
  partOfSpeech: verb
  senses:
    - fleurir
    - faire éruption sur la peau
  descendants: [exanthème]
- headword: ἄτρωτος
  rank: 5662
  partOfSpeech: adjective
  principalParts: ἄτρωτον
  senses:
    - invulnérable
    - sans blessure
- headword: συνήγορος
  rank: 5663
  partOfSpeech: noun
  gender: masculine
  principalParts: συνηγόρου
  senses:
    - défenseur, avocat
- headword: ἄσωτος
  rank: 5664
  partOfSpeech: adjective
  principalParts: ἄσωτον
  senses:
    - prodigue, débauché
- headword: διαλλαγή
  rank: 5665
  partOfSpeech: noun
  gender: feminine
  principalParts: διαλλαγῆς
  senses:
    - réconciliation
    - échange
- headword: ἡλικιώτης
  rank: 5666
  partOfSpeech: noun
  gender: masculine
  principalParts: ἡλικιώτου
  senses:
    - camarade du même âge
- headword: διαχράομαι
  rank: 5669
  partOfSpeech: verb
  senses:
    - user habituellement de
    - tuer
- headword: ἐπιμελητής
  rank: 5670
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐπιμελητοῦ
  senses:
    - intendant, responsable
  descendants: [épimélète]
- headword: βραχύτης
  rank: 5672
  partOfSpeech: noun
  gender: feminine
  principalParts: βραχύτητος
  senses:
    - brièveté, petitesse
- headword: ἔρευθος
  rank: 5674
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐρεύθους
  senses:
    - rougeur
- headword: ἀπερείδω
  rank: 5675
  partOfSpeech: verb
  senses:
    - appuyer, fixer
- headword: διαπνέω
  rank: 5676
  partOfSpeech: verb
  senses:
    - souffler à travers
    - s'évaporer, transpirer (au passif)
- headword: καθόσον
  rank: 5680
  partOfSpeech: adverb
  senses:
    - dans la mesure où
- headword: διάψαλμα
  rank: 5682
  partOfSpeech: noun
  gender: neuter
  principalParts: διαψάλματος
  senses:
    - pause musicale dans un psaume
- headword: εὐστόμαχος
  rank: 5683
  partOfSpeech: adjective
  principalParts: εὐστόμαχον
  senses:
    - bon pour l'estomac
- headword: δεκανός
  rank: 5684
  partOfSpeech: noun
  gender: masculine
  principalParts: δεκανοῦ
  senses:
    - chef de dix hommes
    - décan (en astrologie)
- headword: κλονώδης
  rank: 5685
  partOfSpeech: adjective
  principalParts: κλονῶδες
  senses:
    - agité, saccadé
- headword: ἀφνειός
  rank: 5686
  partOfSpeech: adjective
  principalParts: ἀφνειόν
  senses:
    - riche, opulent
- headword: ἵκω
  rank: 5688
  partOfSpeech: verb
  senses:
    - venir, arriver
- headword: πολεμίζω
  rank: 5691
  partOfSpeech: verb
  senses:
    - faire la guerre, combattre
- headword: ἐχθαίρω
  rank: 5693
  partOfSpeech: verb
  senses:
    - haïr, détester
