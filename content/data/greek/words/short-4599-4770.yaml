- headword: τῇ
  rank: 4599
  partOfSpeech: adverb
  senses:
    - ici, par là
- headword: ἀμπέχω
  rank: 4601
  partOfSpeech: verb
  senses:
    - envelopper, vêtir
- headword: ἐμπνέω
  rank: 4602
  partOfSpeech: verb
  senses:
    - souffler dans, inspirer
    - respirer
- headword: ἀποκλίνω
  rank: 4604
  partOfSpeech: verb
  senses:
    - détourner
    - pencher, décliner
- headword: ἀκάματος
  rank: 4605
  partOfSpeech: adjective
  principalParts: ἀκάματον
  senses:
    - infatigable
- headword: κιθαρίζω
  rank: 4608
  partOfSpeech: verb
  senses:
    - jouer de la cithare
- headword: ἐπιορκέω
  rank: 4609
  partOfSpeech: verb
  senses:
    - se parjurer
- headword: οἷ
  rank: 4610
  partOfSpeech: adverb
  senses:
    - où (avec mouvement)
- headword: ἐπισκήπτω
  rank: 4611
  partOfSpeech: verb
  senses:
    - recommander, enjoindre
    - accuser (au moyen)
- headword: μέμψις
  rank: 4612
  partOfSpeech: noun
  gender: feminine
  principalParts: μέμψεως
  senses:
    - blâme, reproche
- headword: συγκεράννυμι
  rank: 4613
  partOfSpeech: verb
  senses:
    - mélanger, unir
- headword: ἀντιτείνω
  rank: 4614
  partOfSpeech: verb
  senses:
    - résister, s'opposer
- headword: ἀτύχημα
  rank: 4615
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀτυχήματος
  senses:
    - malheur, échec
- headword: ψοφέω
  rank: 4617
  partOfSpeech: verb
  senses:
    - faire du bruit
- headword: εἰσπράσσω
  rank: 4618
  partOfSpeech: verb
  senses:
    - exiger un paiement, percevoir
- headword: ἐγγυητής
  rank: 4619
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐγγυητοῦ
  senses:
    - garant, caution
- headword: κατεπείγω
  rank: 4621
  partOfSpeech: verb
  senses:
    - presser, être urgent
- headword: ἐπίκτητος
  rank: 4622
  partOfSpeech: adjective
  principalParts: ἐπίκτητον
  senses:
    - acquis
- headword: παλμός
  rank: 4623
  partOfSpeech: noun
  gender: masculine
  principalParts: παλμοῦ
  senses:
    - palpitation, battement
- headword: ἀποφύω
  rank: 4624
  partOfSpeech: verb
  senses:
    - produire un rejeton
    - se ramifier (au passif)
- headword: κεράμιον
  rank: 4625
  partOfSpeech: noun
  gender: neuter
  principalParts: κεραμίου
  senses:
    - jarre, vase d'argile
- headword: ὑπέρκειμαι
  rank: 4626
  partOfSpeech: verb
  senses:
    - être situé au-dessus, dominer
- headword: χερουβίν
  rank: 4627
  partOfSpeech: noun
  gender: neuter
  senses:
    - chérubins (pluriel emprunté à l'hébreu)
  descendants: [chérubin]
- headword: ὑπερυψόω
  rank: 4628
  partOfSpeech: verb
  senses:
    - exalter au plus haut point
- headword: ἐκλανθάνω
  rank: 4629
  partOfSpeech: verb
  senses:
    - faire oublier
    - oublier tout à fait (au moyen)
- headword: ἐκγίγνομαι
  rank: 4631
  partOfSpeech: verb
  senses:
    - naître de
    - être permis (impersonnel)
- headword: ἐσσύμενος
  rank: 4632
  partOfSpeech: adjective
  principalParts: ἐσσυμένη, ἐσσύμενον
  senses:
    - impétueux, empressé
- headword: ὀνομαστός
  rank: 4636
  partOfSpeech: adjective
  principalParts: ὀνομαστή, ὀνομαστόν
  senses:
    - renommé, célèbre
- headword: χειμάρρους
  rank: 4637
  partOfSpeech: noun
  gender: masculine
  principalParts: χειμάρρου
  senses:
    - torrent
- headword: προκόπτω
  rank: 4643
  partOfSpeech: verb
  senses:
    - progresser, avancer
- headword: ναυμαχέω
  rank: 4645
  partOfSpeech: verb
  senses:
    - combattre sur mer
- headword: πικρόχολος
  rank: 4647
  partOfSpeech: adjective
  principalParts: πικρόχολον
  senses:
    - bilieux, plein de bile amère
- headword: φιλοφρονέομαι
  rank: 4648
  partOfSpeech: verb
  senses:
    - traiter avec bonté, accueillir amicalement
- headword: ἀπέναντι
  rank: 4649
  partOfSpeech: adverb
  senses:
    - en face de
- headword: ἐπιπλέκω
  rank: 4650
  partOfSpeech: verb
  senses:
    - entrelacer, combiner
- headword: ἀπείργω
  rank: 4652
  partOfSpeech: verb
  senses:
    - écarter, empêcher
    - séparer
- headword: τελέθω
  rank: 4653
  partOfSpeech: verb
  senses:
    - être, devenir
- headword: φάσγανον
  rank: 4656
  partOfSpeech: noun
  gender: neuter
  principalParts: φασγάνου
  senses:
    - épée, glaive
- headword: προσβλέπω
  rank: 4662
  partOfSpeech: verb
  senses:
    - regarder en face
- headword: ἀνακρίνω
  rank: 4663
  partOfSpeech: verb
  senses:
    - interroger, examiner
    - instruire un procès
- headword: φοινίκεος
  rank: 4664
  partOfSpeech: adjective
  principalParts: φοινικέα, φοινίκεον
  senses:
    - pourpre, écarlate
- headword: ὁμολογουμένως
  rank: 4666
  partOfSpeech: adverb
  senses:
    - de l'aveu de tous
    - conformément à
- headword: ἀβέβαιος
  rank: 4668
  partOfSpeech: adjective
  principalParts: ἀβέβαιον
  senses:
    - instable, incertain
- headword: ἐπιπάσσω
  rank: 4669
  partOfSpeech: verb
  senses:
    - saupoudrer
- headword: ἐρυθριάω
  rank: 4671
  partOfSpeech: verb
  senses:
    - rougir
- headword: ἀγωνιάω
  rank: 4672
  partOfSpeech: verb
  senses:
    - être anxieux, s'inquiéter
- headword: ἀπίθανος
  rank: 4673
  partOfSpeech: adjective
  principalParts: ἀπίθανον
  senses:
    - invraisemblable, peu convaincant
- headword: μέτρησις
  rank: 4674
  partOfSpeech: noun
  gender: feminine
  principalParts: μετρήσεως
  senses:
    - mesure, action de mesurer
- headword: κατευθύνω
  rank: 4675
  partOfSpeech: verb
  senses:
    - diriger, mener droit
- headword: κατάλοιπος
  rank: 4676
  partOfSpeech: adjective
  principalParts: κατάλοιπον
  senses:
    - restant
- headword: ἀγαλλιάω
  rank: 4678
  partOfSpeech: verb
  senses:
    - exulter, être dans l'allégresse
- headword: ἐποτρύνω
  rank: 4679
  partOfSpeech: verb
  senses:
    - exciter, encourager
- headword: τρισσός
  rank: 4684
  partOfSpeech: adjective
  principalParts: τρισσή, τρισσόν
  senses:
    - triple
    - trois (au pluriel)
- headword: αἰκίζω
  rank: 4687
  partOfSpeech: verb
  senses:
    - maltraiter, outrager
- headword: ὁλκάς
  rank: 4689
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁλκάδος
  senses:
    - navire de charge
- headword: ἑκκαίδεκα
  rank: 4690
  partOfSpeech: numeral
  senses:
    - seize
- headword: νοσερός
  rank: 4691
  partOfSpeech: adjective
  principalParts: νοσερά, νοσερόν
  senses:
    - maladif, malsain
- headword: κατάντης
  rank: 4692
  partOfSpeech: adjective
  principalParts: κάταντες
  senses:
    - en pente, qui descend
- headword: ἕψησις
  rank: 4693
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑψήσεως
  senses:
    - cuisson
- headword: ἀτονία
  rank: 4695
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτονίας
  senses:
    - faiblesse, relâchement
  descendants: [atonie]
- headword: παλινδρομέω
  rank: 4696
  partOfSpeech: verb
  senses:
    - revenir en arrière
    - récidiver
- headword: ἕλκωσις
  rank: 4697
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑλκώσεως
  senses:
    - ulcération
- headword: θηλάζω
  rank: 4698
  partOfSpeech: verb
  senses:
    - allaiter
    - téter
- headword: σκευασία
  rank: 4702
  partOfSpeech: noun
  gender: feminine
  principalParts: σκευασίας
  senses:
    - préparation (d'un plat, d'un remède)
- headword: λάμβδα
  rank: 4704
  partOfSpeech: noun
  gender: neuter
  senses:
    - lambda (nom de la lettre λ)
  descendants: [lambda]
- headword: σμερδαλέος
  rank: 4709
  partOfSpeech: adjective
  principalParts: σμερδαλέα, σμερδαλέον
  senses:
    - effrayant, terrible
- headword: διατέμνω
  rank: 4714
  partOfSpeech: verb
  senses:
    - couper en deux
- headword: προσχωρέω
  rank: 4716
  partOfSpeech: verb
  senses:
    - s'approcher
    - se rallier à
- headword: νεανικός
  rank: 4717
  partOfSpeech: adjective
  principalParts: νεανική, νεανικόν
  senses:
    - juvénile
    - vigoureux, fougueux
- headword: τόλμημα
  rank: 4718
  partOfSpeech: noun
  gender: neuter
  principalParts: τολμήματος
  senses:
    - acte audacieux
- headword: περιβόητος
  rank: 4720
  partOfSpeech: adjective
  principalParts: περιβόητον
  senses:
    - fameux
    - décrié
- headword: τετρακισχίλιοι
  rank: 4721
  partOfSpeech: numeral
  senses:
    - quatre mille
- headword: διαγίγνομαι
  rank: 4722
  partOfSpeech: verb
  senses:
    - passer sa vie, subsister
    - s'écouler
- headword: πρόρρησις
  rank: 4723
  partOfSpeech: noun
  gender: feminine
  principalParts: προρρήσεως
  senses:
    - prédiction
    - proclamation
- headword: ἀκαθαρσία
  rank: 4724
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκαθαρσίας
  senses:
    - impureté, saleté
- headword: ἀπομνημονεύω
  rank: 4725
  partOfSpeech: verb
  senses:
    - se souvenir
    - rapporter de mémoire
- headword: ἐύς
  rank: 4731
  partOfSpeech: adjective
  senses:
    - bon, brave (en poésie)
- headword: ἀπειρέσιος
  rank: 4735
  partOfSpeech: adjective
  principalParts: ἀπειρεσία, ἀπειρέσιον
  senses:
    - infini, innombrable
- headword: κολοιός
  rank: 4737
  partOfSpeech: noun
  gender: masculine
  principalParts: κολοιοῦ
  senses:
    - choucas
- headword: σμῆνος
  rank: 4738
  partOfSpeech: noun
  gender: neuter
  principalParts: σμήνους
  senses:
    - essaim
    - ruche
- headword: ὅσγε
  rank: 4739
  partOfSpeech: pronoun
  senses:
    - qui précisément, lui qui
- headword: στέρομαι
  rank: 4740
  partOfSpeech: verb
  senses:
    - être privé de
- headword: ἀπρεπής
  rank: 4741
  partOfSpeech: adjective
  principalParts: ἀπρεπές
  senses:
    - inconvenant, indécent
- headword: ἔνδικος
  rank: 4742
  partOfSpeech: adjective
  principalParts: ἔνδικον
  senses:
    - juste, légitime
- headword: βόσκημα
  rank: 4743
  partOfSpeech: noun
  gender: neuter
  principalParts: βοσκήματος
  senses:
    - bétail, bête au pâturage
- headword: δέλεαρ
  rank: 4747
  partOfSpeech: noun
  gender: neuter
  principalParts: δελέατος
  senses:
    - appât
- headword: ἀναβιβάζω
  rank: 4749
  partOfSpeech: verb
  senses:
    - faire monter
    - faire comparaître
- headword: ὑπερηφανία
  rank: 4750
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπερηφανίας
  senses:
    - orgueil, arrogance
- headword: ἀσελγής
  rank: 4751
  partOfSpeech: adjective
  principalParts: ἀσελγές
  senses:
    - insolent, brutal
    - débauché
- headword: ἀναισχυντία
  rank: 4753
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναισχυντίας
  senses:
    - effronterie, impudence
- headword: ἐπιμήκης
  rank: 4754
  partOfSpeech: adjective
  principalParts: ἐπίμηκες
  senses:
    - allongé, oblong
- headword: διαστροφή
  rank: 4755
  partOfSpeech: noun
  gender: feminine
  principalParts: διαστροφῆς
  senses:
    - torsion, déformation
    - perversion
- headword: παροικέω
  rank: 4756
  partOfSpeech: verb
  senses:
    - habiter près de
    - séjourner en étranger
- headword: ὁσιότης
  rank: 4757
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁσιότητος
  senses:
    - piété, sainteté
- headword: ὅμορος
  rank: 4758
  partOfSpeech: adjective
  principalParts: ὅμορον
  senses:
    - limitrophe, voisin
- headword: ἕνωσις
  rank: 4761
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑνώσεως
  senses:
    - union
- headword: κακοχυμία
  rank: 4762
  partOfSpeech: noun
  gender: feminine
  principalParts: κακοχυμίας
  senses:
    - mauvais état des humeurs
  descendants: [cacochymie]
- headword: ἀτραπός
  rank: 4767
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτραποῦ
  senses:
    - sentier
- headword: παρατυγχάνω
  rank: 4769
  partOfSpeech: verb
  senses:
    - se trouver là, être présent par hasard
- headword: τυπόω
  rank: 4770
  partOfSpeech: verb
  senses:
    - marquer d'une empreinte, façonner
